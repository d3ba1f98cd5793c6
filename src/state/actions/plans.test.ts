import { selectActivePlan, selectResolvedPlan, selectTonight } from '..';
import {
  advanceDays,
  createOnboardedStore,
  createTestStore,
  logNights,
  type TestStore,
  TONIGHT,
} from '../../../test/createTestStore';
import { runEffects, startStore } from '../../../test/state/effects';
import { getRecords } from '../../../test/state/records';

const PLAN = { eventDate: '2027-06-16', targetDepth: 3 } as const;

let store: TestStore;

beforeEach(async () => {
  jest.useFakeTimers();
  store = await startStore(await createOnboardedStore());
  await store.actions.savePlan(PLAN);
});

function getPlan() {
  return store.select(selectResolvedPlan)!;
}

describe('savePlan', () => {
  it('overrides tonight’s count', () => {
    expect(store.select(selectTonight).recommendation).toEqual({
      drops: getPlan().nights[0]!.drops,
      reason: 'plan',
    });
  });

  it('changes the active plan instead of adding one', async () => {
    await store.actions.savePlan({ eventDate: '2027-07-20', targetDepth: 4 });

    const restarted = await createTestStore(store.services);

    expect(getRecords(restarted).plans).toMatchObject([{ eventDate: '2027-07-20' }]);
  });

  it('changes nothing for the same date and depth', async () => {
    expect(await store.actions.savePlan(PLAN)).toBeNull();
  });

  it.each(['2027-06-12', '2027-08-10', 'soon'])('refuses the event date %s', async (eventDate) => {
    await expect(store.actions.savePlan({ ...PLAN, eventDate })).rejects.toThrow('3 to 60 days');
  });
});

describe('cancelPlan', () => {
  it('returns tonight to the everyday count', async () => {
    await store.actions.cancelPlan();

    expect(store.select(selectTonight).recommendation).toEqual({ drops: 8, reason: 'building' });
  });

  it('can be undone', async () => {
    const expected = getPlan();
    const undo = await store.actions.cancelPlan();

    await undo!();

    expect(getPlan()).toEqual(expected);
  });
});

describe('a plan that is followed', () => {
  it('keeps its nights until the event day', async () => {
    const { nights } = getPlan();

    await logNights(store, [...nights.map((night) => night.drops), null]);

    expect(getPlan()).toMatchObject({ nights, phase: 'eventDay', isReachable: true });
  });

  it('is done after the event, until it is dismissed', async () => {
    advanceDays(store, 7);
    expect(getPlan().phase).toBe('done');
    expect(store.select(selectActivePlan)).toBeNull();

    await store.actions.dismissDonePlan();

    expect(getPlan()).toBeNull();
  });
});

describe('after a missed night', () => {
  beforeEach(async () => {
    advanceDays(store, 2);
    await runEffects();
  });

  it('stores the rebuilt nights and keeps the notice through a restart', async () => {
    const { nights } = getPlan();

    store = await createTestStore(store.services);

    expect(getPlan()).toMatchObject({
      nights,
      isReachable: true,
      isRebuilt: false,
      hasRebuildNotice: true,
    });
  });

  it('returns to the rebuilt nights on the Undo of a change of plan', async () => {
    await store.actions.dismissRebuildNotice();
    const expected = getPlan();
    const undo = await store.actions.savePlan({ eventDate: '2027-07-20', targetDepth: 4 });
    await runEffects();

    await undo!();

    expect(getPlan()).toEqual(expected);
  });

  it('hides the notice once it is dismissed', async () => {
    await store.actions.dismissRebuildNotice();

    expect(getPlan().hasRebuildNotice).toBe(false);
  });
});

describe('after a log that departs from the plan', () => {
  it('keeps tonight’s count', async () => {
    const { recommendation } = store.select(selectTonight);

    await store.actions.logNight(TONIGHT, 12);
    await runEffects();

    expect(getPlan().hasRebuildNotice).toBe(true);
    expect(store.select(selectTonight).recommendation).toEqual(recommendation);
  });

  it('returns to the earlier nights on Undo', async () => {
    const expected = getPlan();
    const undo = await store.actions.logNight(TONIGHT, 12);
    await runEffects();

    await undo!();

    expect(getPlan()).toEqual(expected);
  });
});
