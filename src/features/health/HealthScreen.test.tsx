import { screen } from '@testing-library/react-native';

import { pressControl, renderOnboardedApp, resumeApp } from '../../../test/renderApp';
import type { HealthAccess, Workout } from '../../services/health/types';
import { selectHabitEvents } from '../../state';

const MANUAL_ENTRY_MESSAGE = 'Workouts not shared. You can add them manually.';
const SWIM: Workout = {
  id: 'swim',
  type: 'swim',
  start: new Date('2027-06-09T07:00'),
  end: new Date('2027-06-09T07:40'),
};

async function connectHealth(access: HealthAccess, workouts: Workout[] = []) {
  const app = await renderOnboardedApp({}, '/habits');
  Object.assign(app.services.health, { access, workouts });
  await pressControl(/^Apple Health/);
  await pressControl('Connect to Apple Health');
  return app;
}

test('explains the read-only access before asking for it', async () => {
  await renderOnboardedApp({}, '/health');

  expect(screen.getByText('Not connected')).toBeOnTheScreen();
  expect(screen.getByText('Reads workouts only')).toBeOnTheScreen();
  expect(screen.getByText('Writes nothing')).toBeOnTheScreen();
});

test('counts the imported workouts once connected', async () => {
  await connectHealth('granted', [SWIM]);

  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(screen.getByText('swim imported')).toBeOnTheScreen();
});

test('lists an imported workout in Habits', async () => {
  await connectHealth('granted', [SWIM]);
  await pressControl('See your habits');

  expect(screen.getByRole('button', { name: /^Swim, From Apple Health/ })).toBeOnTheScreen();
});

test('shows the manual-entry message when access is denied, and habits can still be added', async () => {
  const app = await connectHealth('denied', [SWIM]);
  expect(screen.getByText(MANUAL_ENTRY_MESSAGE)).toBeOnTheScreen();

  await pressControl('Add them manually');
  await pressControl('Add swim');
  expect(app.select(selectHabitEvents)).toMatchObject([{ type: 'swim', source: 'manual' }]);
});

test('opens the system settings after a denial', async () => {
  const { services } = await connectHealth('denied');
  await pressControl('Open Settings');

  expect(services.health.settingsOpenCount).toBe(1);
});

test('claims no access when the answer is undisclosed and no workout comes back', async () => {
  await connectHealth('undisclosed');

  expect(screen.getByText(MANUAL_ENTRY_MESSAGE)).toBeOnTheScreen();
  expect(screen.queryByText('Connected')).toBeNull();
});

test('becomes connected when a workout arrives after an undisclosed answer', async () => {
  const app = await connectHealth('undisclosed');
  app.services.health.workouts = [SWIM];
  await resumeApp(app);

  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('says when the phone has no health store', async () => {
  await connectHealth('unavailable');

  expect(screen.getByText(/Apple Health is missing from this phone/)).toBeOnTheScreen();
});

test('can be retried when the health store fails', async () => {
  const { services } = await renderOnboardedApp({}, '/health');
  jest.spyOn(services.health, 'requestRead').mockRejectedValueOnce(new Error('Request failed.'));
  await pressControl('Connect to Apple Health');
  expect(screen.getByText('Apple Health didn’t answer. Try again.')).toBeOnTheScreen();

  await pressControl('Connect to Apple Health');
  expect(screen.getByText('Connected')).toBeOnTheScreen();
});
