import { screen } from '@testing-library/react-native';

import { createSampleRecords } from '../../../dev/sampleHistory';
import { adjustControl, getSpokenValue } from '../../../test/adjustControl';
import {
  advanceDays,
  createOnboardedStore,
  createStoreWithRecords,
  logNights,
  TONIGHT,
} from '../../../test/createTestStore';
import { pressControl, renderApp, renderOnboardedApp } from '../../../test/renderApp';
import { selectLevelChecks } from '../../state';

/** Logs on 10 to 12 June, a swim and a check on 11 June, and tonight is 22 June. */
async function renderHistory() {
  const store = await createOnboardedStore();
  await logNights(store, [8, 1, 0]);
  await store.actions.addHabit({ date: '2027-06-11', type: 'swim' });
  await store.actions.saveLevelCheck({ date: '2027-06-11', level: 1.5, isExternal: false });
  advanceDays(store, 9);
  return renderApp(store.services, '/history');
}

async function renderWithSelectedDay(name: RegExp) {
  const app = await renderHistory();
  await pressControl(name, 'radio');
  return app;
}

describe('calendar', () => {
  test('names the drops, habits and check of a day', async () => {
    await renderHistory();

    expect(
      screen.getByLabelText('Friday 11 June, 1 drop, 1 habit, mirror check'),
    ).toBeOnTheScreen();
  });

  test('offers no day after tonight', async () => {
    await renderHistory();

    expect(screen.getAllByRole('radio')).toHaveLength(22);
  });

  test('offers no month outside the history', async () => {
    await renderHistory();

    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test('jumps to a month of an earlier year', async () => {
    const { services } = await createStoreWithRecords(createSampleRecords(500, TONIGHT));
    await renderApp(services, '/history');
    await pressControl('June 2027, choose a month');
    await pressControl('Previous year');
    await pressControl('March 2026', 'radio');

    expect(screen.getByRole('radio', { name: /^Sunday 1 March/ })).toBeChecked();
  });

  test('returns to today from an earlier month', async () => {
    const { services } = await createStoreWithRecords(createSampleRecords(30, TONIGHT));
    await renderApp(services, '/history');
    await pressControl('Previous month');
    await pressControl('Today');

    expect(screen.getByRole('radio', { name: /^Thursday 10 June/ })).toBeChecked();
  });
});

describe('month summary', () => {
  test('shows the totals', async () => {
    await renderHistory();

    for (const total of ['9 drops', '3 nights', '1 habit', '1 check']) {
      expect(screen.getByLabelText(total)).toBeOnTheScreen();
    }
  });

  test('has a curve that is readable day by day', async () => {
    await renderHistory();
    adjustControl(/June 2027/, 'decrement');

    expect(getSpokenValue(/June 2027/)).toMatch(/^Monday 21 June, colour \d\.\d$/);
  });

  test('has no curve on the first day', async () => {
    await renderOnboardedApp({}, '/history');

    expect(screen.getByText(/^A curve appears/)).toBeOnTheScreen();
  });
});

describe('selected day', () => {
  test('lists its habits and check', async () => {
    await renderWithSelectedDay(/^Friday 11 June/);

    expect(screen.getByText('Swim')).toBeOnTheScreen();
    expect(screen.getByText('You saw 1.5')).toBeOnTheScreen();
  });

  test('corrects a log older than seven nights', async () => {
    await renderWithSelectedDay(/^Thursday 10 June/);
    await pressControl('8 drops, Correct or delete');
    await pressControl('One drop fewer');
    await pressControl('Save');

    expect(screen.getByLabelText('Thursday 10 June, 7 drops')).toBeOnTheScreen();
  });

  test('deletes a log', async () => {
    await renderWithSelectedDay(/^Thursday 10 June/);
    await pressControl('8 drops, Correct or delete');
    await pressControl('Delete this night');

    expect(screen.getByLabelText('Thursday 10 June, Not logged')).toBeOnTheScreen();
  });

  test('back-fills the seventh night before tonight', async () => {
    await renderWithSelectedDay(/^Tuesday 15 June/);
    await pressControl('Not logged, Add this night');
    await pressControl('Save Tuesday night');

    expect(screen.getByRole('button', { name: /Correct or delete$/ })).toBeOnTheScreen();
  });

  test('cannot back-fill the eighth night before tonight', async () => {
    await renderWithSelectedDay(/^Monday 14 June/);

    expect(screen.getByText('Only the last 7 nights can be added')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Not logged/ })).toBeNull();
  });

  test('deletes a check', async () => {
    await renderWithSelectedDay(/^Friday 11 June/);
    await pressControl('Delete mirror check');

    expect(screen.getByLabelText('Friday 11 June, 1 drop, 1 habit')).toBeOnTheScreen();
  });

  test('restores a deleted check on Undo', async () => {
    const app = await renderWithSelectedDay(/^Friday 11 June/);
    await pressControl('Delete mirror check');
    await pressControl('Undo');

    expect(app.select(selectLevelChecks)).toMatchObject([{ date: '2027-06-11', level: 1.5 }]);
  });
});
