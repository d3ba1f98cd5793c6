import { screen } from '@testing-library/react-native';

import { createPlanStore, followCounts } from '../../../test/createPlanStore';
import { advanceDays, logNights } from '../../../test/createTestStore';
import { pressControl, renderApp, renderOnboardedApp } from '../../../test/renderApp';
import { selectResolvedPlan } from '../../state';

async function renderNewPlan(...planArguments: Parameters<typeof createPlanStore>) {
  const { services } = await createPlanStore(...planArguments);
  return renderApp(services, '/plan');
}

async function renderAfterMissedNights(nightCount: number) {
  const store = await createPlanStore(5, 4);
  advanceDays(store, nightCount);
  return renderApp(store.services, '/plan');
}

async function renderAfterFollowedNights(nightCount: number) {
  const store = await createPlanStore(3, 2);
  await followCounts(store, nightCount);
  return renderApp(store.services, '/plan');
}

describe('schedule', () => {
  test('says when to exfoliate and shave', async () => {
    await renderNewPlan(6, 3);

    expect(screen.getByLabelText(/^Saturday 12 June: .* Exfoliate$/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Sunday 13 June: .* Shave$/)).toBeOnTheScreen();
  });

  test('ends with a rest night', async () => {
    await renderNewPlan(6, 3);

    expect(screen.getByLabelText('Tuesday 15 June: Rest. Let it develop')).toBeOnTheScreen();
  });

  test('shows a logged count beside a different planned one', async () => {
    const store = await createPlanStore(6, 3);
    await logNights(store, [9]);
    await renderApp(store.services, '/plan');

    expect(screen.getByLabelText(/^Last night: 9 drops\. Logged, \d planned/)).toBeOnTheScreen();
  });

  test('opens Back-fill on a missed night', async () => {
    await renderAfterMissedNights(2);
    await pressControl(/^Thursday 10 June: Missed/);

    expect(screen.getByRole('radio', { name: 'Thursday 10 June' })).toBeChecked();
  });

  test('expands to every night of a 60-day plan', async () => {
    await renderNewPlan(60, 3);
    await pressControl('Show 49 more nights');

    expect(screen.getAllByLabelText(/: (Rest|\d+ drops?)\./)).toHaveLength(60);
  });
});

describe('bottle', () => {
  test('is reported as sufficient', async () => {
    await renderNewPlan(6, 3);

    expect(
      screen.getByText(/^Your bottle will last: this uses \d+ of its 600 drops/),
    ).toBeOnTheScreen();
  });

  test('is linked when it holds too few drops', async () => {
    await renderNewPlan(6, 3, { capacityDrops: 5 });
    await pressControl('See your bottle');

    expect(screen).toHavePathname('/bottle');
  });
});

describe('rebuild notice', () => {
  test('appears after a missed night', async () => {
    await renderAfterMissedNights(1);

    expect(screen.getByText('Your plan has been updated')).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await renderAfterMissedNights(1);
    await pressControl('Got it');

    expect(screen.queryByText('Your plan has been updated')).toBeNull();
  });
});

describe('unreachable target', () => {
  test('names missed nights as the cause', async () => {
    await renderAfterMissedNights(3);

    expect(screen.getByText('Target not reachable; peak will be 2.9')).toBeOnTheScreen();
    expect(screen.getByText(/^After 3 missed nights/)).toBeOnTheScreen();
  });

  test('names too high a level as the cause', async () => {
    await renderNewPlan(3, 1, { initialLevel: 3 });

    expect(screen.getByText(/too deep to fade to Hint in time/)).toBeOnTheScreen();
  });
});

describe('phases', () => {
  test('offers the editor when there is no plan', async () => {
    await renderOnboardedApp({}, '/plan');
    await pressControl('Plan to a date');

    expect(screen).toHavePathname('/plan-editor');
  });

  test('marks the event day', async () => {
    await renderAfterFollowedNights(3);

    expect(screen.getByText('Today’s the day')).toBeOnTheScreen();
  });

  test('closes a done plan', async () => {
    const app = await renderAfterFollowedNights(4);
    await pressControl('Close this plan');

    expect(app.select(selectResolvedPlan)).toBeNull();
  });

  test('replaces a done plan with a new one', async () => {
    await renderAfterFollowedNights(4);
    await pressControl('Plan another date');
    await pressControl('Create plan');

    expect(screen.getByText('In 14 days · Depth 2')).toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  test('returns to Tonight without a plan', async () => {
    await renderNewPlan(6, 3);
    await pressControl('Cancel this plan');

    expect(screen.getByRole('button', { name: /^Plan to a date, / })).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await renderNewPlan(6, 3);
    await pressControl('Cancel this plan');
    await pressControl('Undo');

    expect(screen.getByText('Plan for Wednesday 16 June')).toBeOnTheScreen();
  });
});
