import { screen } from '@testing-library/react-native';

import { createOnboardedStore, logNights } from '../../../test/createTestStore';
import { pressControl, renderApp, renderOnboardedApp } from '../../../test/renderApp';
import { selectHabitEvents, selectNightLogs } from '../../state';

test('shows a back-filled night in the strip and recalculates the level', async () => {
  await renderOnboardedApp();
  await pressControl('Back-fill');
  await pressControl('Monday 7 June', 'radio');
  await pressControl('One drop fewer');
  await pressControl('One drop fewer');
  await pressControl('Save Monday night');

  expect(screen.getByRole('button', { name: 'Monday 7 June, 6 drops' })).toBeOnTheScreen();
  expect(screen.getByText('Building: colour 1.3, target 2.0')).toBeOnTheScreen();
});

test('offers the previous seven nights and no older one', async () => {
  await renderOnboardedApp();
  await pressControl('Back-fill');

  const nights = screen.getAllByRole('radio');
  expect(nights).toHaveLength(7);
  expect(nights[0]).toHaveAccessibleName('Thursday 3 June');
});

test('preselects the night tapped in the strip', async () => {
  const app = await renderOnboardedApp();
  await pressControl('Sunday 6 June, not logged');
  await pressControl('Save Sunday night');

  expect(app.select(selectNightLogs)).toMatchObject([
    { nightDate: '2027-06-06', source: 'backfill' },
  ]);
});

test('saves the toggled habits on the chosen date', async () => {
  const app = await renderOnboardedApp();
  await pressControl('Back-fill');
  await pressControl('Swim', 'checkbox');
  await pressControl('Save Wednesday night');

  expect(app.select(selectHabitEvents)).toMatchObject([{ date: '2027-06-09', type: 'swim' }]);
});

test('explains when the starting estimate already includes the night', async () => {
  await renderOnboardedApp({ targetDepth: 3, initialLevel: 3 });
  await pressControl('Saturday 5 June, not logged');
  await pressControl('Save Saturday night');

  expect(screen.getByText(/starting estimate already includes it/)).toBeOnTheScreen();
});

test('shows an empty state when all seven nights are logged', async () => {
  const store = await createOnboardedStore();
  await logNights(store, [8, 1, 1, 1, 1, 1, 1]);
  await renderApp(store.services);
  await pressControl('Back-fill');

  expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
});
