import { selectBottle } from '..';
import {
  createOnboardedStore,
  logNights,
  type TestStore,
  TONIGHT,
} from '../../../test/createTestStore';
import { getDropsByDate, getRemainingDrops } from '../../../test/state/records';

let store: TestStore;

beforeEach(async () => {
  store = await createOnboardedStore();
});

describe('selectBottle', () => {
  it.each([
    [
      '14 nights of 6',
      Array(14).fill(6),
      { remainingFraction: 0.86, daysToEmpty: 86, runOutDate: '2027-09-18', status: 'ok' },
    ],
    ['alternate nights of 4', Array(7).fill([4, null]).flat(), { usageRate: 2, daysToEmpty: 286 }],
    ['14 nights of 0', Array(14).fill(0), { usageRate: 0, daysToEmpty: null, runOutDate: null }],
    ['2 nights', [6, 6], { usageRate: null, daysToEmpty: null }],
  ])('summarizes %s', async (_, dropCounts, expected) => {
    await logNights(store, dropCounts);

    expect(store.select(selectBottle)).toMatchObject(expected);
  });

  it('is low at 14 days to empty', async () => {
    await logNights(store, [2, 2, 2]);

    await store.actions.adjustRemaining(28);

    expect(store.select(selectBottle)).toMatchObject({ daysToEmpty: 14, status: 'low' });
  });

  it('shows 0 when a log exceeds what remains', async () => {
    await store.actions.adjustRemaining(3);

    await store.actions.logNight(TONIGHT, 5);

    expect(getDropsByDate(store)).toEqual({ [TONIGHT]: 5 });
    expect(store.select(selectBottle)).toMatchObject({ remainingDrops: 0, status: 'empty' });
  });
});

describe('startNewBottle', () => {
  it('is not drawn on by an earlier log or a back-fill', async () => {
    await store.actions.logNight(TONIGHT, 6);

    await store.actions.startNewBottle(600);
    await store.actions.backfillNight({ nightDate: '2027-06-09', drops: 4, habitTypes: [] });

    expect(getRemainingDrops(store)).toBe(600);
  });

  it('is drawn on by a later log of the same night, even if the clock went back', async () => {
    await store.actions.startNewBottle(300);
    store.services.clock.advanceMilliseconds(-60_000);

    await store.actions.logNight(TONIGHT, 6);

    expect(getRemainingDrops(store)).toBe(294);
  });

  it('returns to the previous bottle on Undo', async () => {
    await store.actions.logNight(TONIGHT, 6);
    const undo = await store.actions.startNewBottle(300);

    await undo!();

    expect(getRemainingDrops(store)).toBe(594);
  });

  it.each([0, 5001, 1.5])('refuses a capacity of %d', async (capacityDrops) => {
    await expect(store.actions.startNewBottle(capacityDrops)).rejects.toThrow('1 to 5,000');
  });
});

describe('adjustRemaining', () => {
  it('sets the exact amount on an overdrawn bottle', async () => {
    await store.actions.adjustRemaining(3);
    await store.actions.logNight(TONIGHT, 5);

    await store.actions.adjustRemaining(40);

    expect(getRemainingDrops(store)).toBe(40);
  });

  it('is an offset, so a later back-fill draws on the adjusted amount', async () => {
    await logNights(store, [null]);
    await store.actions.adjustRemaining(300);

    await store.actions.backfillNight({ nightDate: TONIGHT, drops: 6, habitTypes: [] });

    expect(getRemainingDrops(store)).toBe(294);
  });

  it('shows no more than the capacity after an earlier log is deleted', async () => {
    await store.actions.logNight(TONIGHT, 6);
    await store.actions.adjustRemaining(600);

    await store.actions.deleteNight(TONIGHT);

    expect(getRemainingDrops(store)).toBe(600);
  });

  it.each([-1, 601, 1.5])('refuses %d', async (remainingDrops) => {
    await expect(store.actions.adjustRemaining(remainingDrops)).rejects.toThrow('0 to 600');
  });
});
