import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FakeHealthService } from '../../../dev/FakeHealthService';
import { createSampleRecords } from '../../../dev/sampleHistory';
import {
  createOnboardedStore,
  createStoreWithRecords,
  TONIGHT,
} from '../../../test/createTestStore';
import {
  pickDateTime,
  pressControl,
  renderApp,
  renderOnboardedApp,
  resumeApp,
} from '../../../test/renderApp';
import type { DatedHabit } from '../../engine';
import { selectHabitEvents } from '../../state';

const SWIM: DatedHabit = { date: '2027-06-08', type: 'swim' };
const SWIM_ROW = 'Swim, 5% extra fade';

async function renderHabits(...habits: DatedHabit[]) {
  const { actions, services } = await createOnboardedStore();
  for (const habit of habits) await actions.addHabit(habit);
  return renderApp(services, '/habits');
}

describe('adding', () => {
  test.each([
    ['Add hot shower', 'hotShower'],
    ['Add gym', 'gym'],
    ['Add swim', 'swim'],
    ['Add exfoliation', 'exfoliation'],
  ])('"%s" adds an event for today in one tap', async (name, type) => {
    const app = await renderHabits();
    await pressControl(name);

    expect(app.select(selectHabitEvents)).toMatchObject([{ date: TONIGHT, type }]);
  });

  test('announces Undo again for a repeated tap', async () => {
    await renderHabits();
    await pressControl('Add swim');
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    await pressControl('Add swim');

    expect(announce).toHaveBeenCalledWith('Swim added for today. Undo available.');
  });

  test('counts repeated taps on the button', async () => {
    await renderHabits(SWIM);
    await pressControl('Add swim');
    await pressControl('Add swim');

    expect(screen.getByRole('button', { name: 'Add swim' })).toHaveTextContent(/2 today/);
  });

  test('can be undone', async () => {
    await renderHabits();
    await pressControl('Add gym');
    await pressControl('Undo');

    expect(screen.getByText('No habits yet')).toBeOnTheScreen();
  });

  test('uses the new date after the day rolls over', async () => {
    const app = await renderHabits();
    await resumeApp(app, '2027-06-11T06:00');
    await pressControl('Add gym');

    expect(app.select(selectHabitEvents)).toMatchObject([{ date: '2027-06-11' }]);
  });

  test('reports a failed write and lists nothing', async () => {
    const { services } = await renderHabits();
    services.storage.shouldFailWrites = true;
    await pressControl('Add gym');

    expect(screen.getByText(/didn’t save/)).toBeOnTheScreen();
    expect(screen.getByText('No habits yet')).toBeOnTheScreen();
  });

  test('saves an event on an earlier day', async () => {
    const app = await renderHabits();
    await pressControl('Add for an earlier day');
    await pressControl('Swim', 'radio');
    await pressControl('Tuesday 8 June', 'radio');
    await pressControl('Save');

    expect(app.select(selectHabitEvents)).toMatchObject([SWIM]);
  });

  test('offers no future date', async () => {
    await renderOnboardedApp({}, '/habit');
    await pressControl('Date, Yesterday');

    expect(screen.getByTestId('dateTimePicker').props.maximumDate).toEqual(
      new Date('2027-06-10T12:00'),
    );
  });
});

describe('list', () => {
  test('groups events by day, latest first', async () => {
    await renderHabits(SWIM, { date: '2026-12-31', type: 'gym' }, { ...SWIM, date: TONIGHT }, SWIM);

    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Habits',
      'Today',
      'Tuesday 8 June',
      'Thursday 31 December 2026',
    ]);
  });

  test('mounts only the first days of a ten-year history', async () => {
    const { services } = await createStoreWithRecords(createSampleRecords(3653, TONIGHT));
    await renderApp(services, '/habits');

    expect(screen.getAllByRole('button', { name: /, \d+% extra fade/ }).length).toBeLessThan(50);
  });

  test('marks imported events', async () => {
    const { actions, services } = await createOnboardedStore();
    services.health.workouts = new FakeHealthService(services.clock).workouts;
    await actions.connectHealth();
    await actions.addHabit(SWIM);
    await renderApp(services, '/habits');

    expect(screen.getAllByText(/^From Apple Health/)).toHaveLength(4);
  });
});

describe('editing', () => {
  test('changes the type and the date', async () => {
    const app = await renderHabits(SWIM);
    await pressControl(SWIM_ROW);
    await pressControl('Gym', 'radio');
    await pressControl('Date, Tuesday 8 June');
    await pickDateTime(new Date('2027-05-01T00:00'));
    await pressControl('Save');

    expect(app.select(selectHabitEvents)).toMatchObject([{ date: '2027-05-01', type: 'gym' }]);
  });

  test('deletes an event', async () => {
    await renderHabits(SWIM);
    await pressControl(SWIM_ROW);
    await pressControl('Delete this habit');

    expect(screen.getByText('No habits yet')).toBeOnTheScreen();
  });

  test('restores a deleted event on Undo', async () => {
    await renderHabits(SWIM);
    await pressControl(SWIM_ROW);
    await pressControl('Delete this habit');
    await pressControl('Undo');

    expect(screen.getByRole('button', { name: SWIM_ROW })).toBeOnTheScreen();
  });

  test('explains an unknown habitId', async () => {
    await renderOnboardedApp({}, '/habit?habitId=unknown');

    expect(screen.getByText('That habit has gone')).toBeOnTheScreen();
  });
});
