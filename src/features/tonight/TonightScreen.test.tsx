import { fireEvent, screen } from '@testing-library/react-native';

import { createOnboardedStore, logNights, TONIGHT } from '../../../test/createTestStore';
import {
  advanceTimers,
  pressControl,
  renderApp,
  renderOnboardedApp,
  resumeApp,
} from '../../../test/renderApp';
import {
  selectBottle,
  selectHabitEvents,
  selectNightLogs,
  selectReminderStatus,
} from '../../state';

async function renderAfterNights(dropCounts: (number | null)[], input = {}) {
  const store = await createOnboardedStore(input);
  await logNights(store, dropCounts);
  return renderApp(store.services);
}

describe('Log', () => {
  test('marks tonight in the strip', async () => {
    await renderOnboardedApp();
    await pressControl('Log 8 drops');

    expect(screen.getByRole('button', { name: 'Tonight, 8 drops' })).toBeOnTheScreen();
  });

  test('names the logged night after a restart', async () => {
    const { services } = await renderOnboardedApp();
    await pressControl('Log 8 drops');
    await renderApp(services);

    expect(screen.getByText('Logged for Thursday night')).toBeOnTheScreen();
  });

  test('gives haptic feedback', async () => {
    const { services } = await renderOnboardedApp();
    await pressControl('Log 8 drops');

    expect(services.haptics.signals).toEqual(['success']);
  });

  test('replaces the log when given a different count', async () => {
    const app = await renderOnboardedApp();
    await pressControl('Log 8 drops');
    await pressControl('One drop fewer');
    await pressControl('Change to 7 drops');

    expect(app.select(selectNightLogs)).toMatchObject([{ nightDate: TONIGHT, drops: 7 }]);
  });

  test('is undone completely after a double tap', async () => {
    const app = await renderOnboardedApp();
    const button = screen.getByRole('button', { name: 'Log 8 drops' });
    fireEvent.press(button);
    fireEvent.press(button);
    await pressControl('Undo');

    expect(app.select(selectNightLogs)).toEqual([]);
    expect(app.select(selectBottle).remainingDrops).toBe(600);
  });

  test('offers Undo for ten seconds', async () => {
    await renderOnboardedApp();
    await pressControl('Log 8 drops');

    await advanceTimers(9_900);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    await advanceTimers(200);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  test('does not show the night as saved when the write fails', async () => {
    const { services } = await renderOnboardedApp();
    services.storage.shouldFailWrites = true;
    await pressControl('Log 8 drops');

    expect(screen.getByText(/didn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Tonight, not logged' })).toBeOnTheScreen();
  });

  test('can be retried after a failed write', async () => {
    const { services } = await renderOnboardedApp();
    services.storage.shouldFailWrites = true;
    await pressControl('Log 8 drops');
    services.storage.shouldFailWrites = false;
    await pressControl('Try again');

    expect(screen.getByText('Logged for Thursday night')).toBeOnTheScreen();
  });

  test('writes the new night after a day in the background', async () => {
    const app = await renderOnboardedApp();
    await pressControl('One drop fewer');
    await resumeApp(app, '2027-06-11T21:00');
    await pressControl('Log 8 drops');

    expect(app.select(selectNightLogs)).toMatchObject([{ nightDate: '2027-06-11' }]);
  });
});

describe('count', () => {
  test('is a rest night when the level is above the target', async () => {
    await renderOnboardedApp({ targetDepth: 2, initialLevel: 3 });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 0 });
    expect(screen.getByText('Rest night: colour 3.0, target 2.0')).toBeOnTheScreen();
  });

  test('is adjustable by a screen reader', async () => {
    await renderOnboardedApp();
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '7 drops' });
  });

  test('cannot be raised above 12', async () => {
    await renderOnboardedApp({ targetDepth: 3 });
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '12 drops' });
  });
});

describe('prep', () => {
  test('keeps ticks made before and after Log across a restart', async () => {
    const { services } = await renderOnboardedApp();
    await pressControl('Shave', 'checkbox');
    await renderApp(services);
    await pressControl('Log 8 drops');
    await pressControl('Wash hands afterwards', 'checkbox');
    await renderApp(services);

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  test('resets on the next night', async () => {
    const app = await renderOnboardedApp();
    await pressControl('Shave', 'checkbox');
    await resumeApp(app, '2027-06-11T21:00');

    expect(screen.getByText('0 of 4')).toBeOnTheScreen();
  });

  test('offers to add a ticked exfoliation to the habits', async () => {
    const app = await renderOnboardedApp();
    await pressControl('Exfoliate', 'checkbox');
    await pressControl('Add to today’s habits');

    expect(app.select(selectHabitEvents)).toMatchObject([{ date: TONIGHT, type: 'exfoliation' }]);
  });
});

describe('prompts', () => {
  test('offers Back-fill after a missed night', async () => {
    await renderAfterNights([8, null]);
    await pressControl('Back-fill last night');

    expect(screen.getByRole('radio', { name: 'Friday 11 June' })).toBeChecked();
  });

  test('does not report a missed night on the first night', async () => {
    await renderOnboardedApp();

    expect(screen.queryByText(/Last night isn’t logged/)).toBeNull();
  });

  test.each([
    ['after seven logged nights', false, [8, 1, 1, 1, 1, 1, 1]],
    ['after eight logged nights', true, [8, 1, 1, 1, 1, 1, 1, 1]],
  ])('offers a mirror check %s: %s', async (_, isExpected, dropCounts) => {
    await renderAfterNights(dropCounts);

    expect(screen.queryByText('How does your colour look?') !== null).toBe(isExpected);
  });

  test('offers a mirror check in place of Back-fill after a break', async () => {
    await renderAfterNights([8, null, null, null, null]);

    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
    expect(screen.queryByText(/Last night isn’t logged/)).toBeNull();
  });

  test('does not report an unlogged rest night as missed', async () => {
    await renderAfterNights([null], { targetDepth: 2, initialLevel: 3 });

    expect(screen.queryByText(/Last night isn’t logged/)).toBeNull();
  });

  test('does not count unlogged rest nights as a break', async () => {
    await renderAfterNights([null, null, null, null, null], { targetDepth: 2, initialLevel: 3 });

    expect(screen.getByText(/Last night isn’t logged/)).toBeOnTheScreen();
  });

  test('offers Back-fill for a night missed after a break and a mirror check', async () => {
    const store = await createOnboardedStore();
    await logNights(store, [8, null, null, null, null]);
    await store.actions.saveLevelCheck({ date: '2027-06-15', level: 1, isExternal: false });
    await logNights(store, [null]);
    await renderApp(store.services);

    expect(screen.getByText(/Last night isn’t logged/)).toBeOnTheScreen();
  });

  test('offers a reminder after the first log', async () => {
    const app = await renderOnboardedApp();
    await pressControl('Log 8 drops');
    await pressControl('Remind me each night at 21:00');

    expect(app.select(selectReminderStatus)).toBe('on');
  });

  test('warns when the bottle holds fewer drops than the count', async () => {
    await renderOnboardedApp({ capacityDrops: 4 });

    expect(screen.getByText('About 4 drops left, not enough for tonight')).toBeOnTheScreen();
  });

  test('shows the days left in a low bottle', async () => {
    await renderAfterNights([2, 2, 2], { capacityDrops: 34 });

    expect(screen.getByText('About 14 days left in your bottle')).toBeOnTheScreen();
  });
});
