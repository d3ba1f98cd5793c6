import {
  type LogTap,
  SaveError,
  selectBackfillDates,
  selectHabitEvents,
  selectNightLogs,
  selectTanState,
  selectTonight,
} from '..';
import {
  advanceDays,
  createOnboardedStore,
  createTestStore,
  DEFAULT_ONBOARDING,
  logNights,
  type TestStore,
  TONIGHT,
} from '../../../test/createTestStore';
import { getDropsByDate, getRemainingDrops } from '../../../test/state/records';

let store: TestStore;

beforeEach(async () => {
  store = await createOnboardedStore();
});

describe('logNight', () => {
  it('survives a restart', async () => {
    await store.actions.logNight(TONIGHT, 8);

    const restarted = await createTestStore(store.services);

    expect(restarted.select(selectTonight).log).toMatchObject({ drops: 8, source: 'app' });
  });

  it('treats a double tap as one log with one Undo', async () => {
    const [undo, secondUndo] = await Promise.all([
      store.actions.logNight(TONIGHT, 8),
      store.actions.logNight(TONIGHT, 8),
    ]);
    expect(secondUndo).toBeNull();
    expect(getRemainingDrops(store)).toBe(592);

    await undo!();

    expect(getDropsByDate(store)).toEqual({});
    expect(getRemainingDrops(store)).toBe(600);
  });

  it('keeps the bottle right through replace, Undo and delete', async () => {
    await store.actions.logNight(TONIGHT, 6);
    expect(getRemainingDrops(store)).toBe(594);
    const undo = await store.actions.logNight(TONIGHT, 4);
    expect(getRemainingDrops(store)).toBe(596);
    await undo!();
    expect(getRemainingDrops(store)).toBe(594);
    await store.actions.deleteNight(TONIGHT);
    expect(getRemainingDrops(store)).toBe(600);
  });

  it('does not show a night whose write failed', async () => {
    store.services.storage.shouldFailWrites = true;
    await expect(store.actions.logNight(TONIGHT, 8)).rejects.toThrow(SaveError);
    expect(getDropsByDate(store)).toEqual({});
  });

  it('can be retried after a failed write', async () => {
    store.services.storage.shouldFailWrites = true;
    await expect(store.actions.logNight(TONIGHT, 8)).rejects.toThrow(SaveError);

    store.services.storage.shouldFailWrites = false;
    await store.actions.logNight(TONIGHT, 8);

    expect(getDropsByDate(store)).toEqual({ [TONIGHT]: 8 });
  });

  it.each([
    [TONIGHT, 13, 'from 0 to 12'],
    [TONIGHT, -1, 'from 0 to 12'],
    [TONIGHT, 2.5, 'whole number'],
    [TONIGHT, NaN, 'whole number'],
    ['2027-06-11', 4, 'still to come'],
    ['2027-06-02', 4, 'last 7 nights'],
    ['2027-02-30', 4, 'Choose a date'],
  ])('refuses %s with %d drops', async (nightDate, drops, message) => {
    await expect(store.actions.logNight(nightDate, drops)).rejects.toThrow(message);
    expect(getDropsByDate(store)).toEqual({});
  });

  it('corrects a night that is older than the back-fill window', async () => {
    await logNights(store, [8]);
    advanceDays(store, 60);

    await store.actions.logNight(TONIGHT, 3);

    expect(getDropsByDate(store)).toEqual({ [TONIGHT]: 3 });
  });

  it('gives a correction a later updatedAt when the clock went back', async () => {
    await store.actions.logNight(TONIGHT, 8);
    const { updatedAt } = store.select(selectTonight).log!;
    store.services.clock.advanceMilliseconds(-60_000);

    await store.actions.logNight(TONIGHT, 3);

    expect(store.select(selectTonight).log!.updatedAt).toBeGreaterThan(updatedAt);
  });
});

describe('Undo', () => {
  it('restores a deleted log with all its fields', async () => {
    await store.actions.togglePrep(TONIGHT, 'shave');
    await store.actions.logNight(TONIGHT, 8);
    const { log } = store.select(selectTonight);
    const undo = await store.actions.deleteNight(TONIGHT);

    await undo!();

    expect(store.select(selectTonight).log).toEqual({ ...log, updatedAt: expect.any(Number) });
  });

  it('restores nothing after a delete-all', async () => {
    await store.actions.logNight(TONIGHT, 8);
    const undo = await store.actions.deleteNight(TONIGHT);
    await store.actions.deleteAllData();

    await undo!();

    expect(store.state.getState().records.nightLogs).toEqual([]);
  });
});

describe('togglePrep', () => {
  it.each([
    ['before Log', []],
    ['after Log', [8]],
  ])('survives a restart %s', async (_, dropCounts) => {
    for (const drops of dropCounts) await store.actions.logNight(TONIGHT, drops);
    await store.actions.togglePrep(TONIGHT, 'shave');

    const restarted = await createTestStore(store.services);

    expect(restarted.select(selectTonight).prep).toEqual(['shave']);
  });

  it('unticks a ticked item', async () => {
    await store.actions.togglePrep(TONIGHT, 'shave');
    await store.actions.togglePrep(TONIGHT, 'shave');

    expect(store.select(selectTonight).prep).toEqual([]);
  });

  it.each([
    ['a new log', []],
    ['a correction', [6]],
  ])('survives the Undo of %s', async (_, earlierDropCounts) => {
    await store.actions.togglePrep(TONIGHT, 'shave');
    for (const drops of earlierDropCounts) await store.actions.logNight(TONIGHT, drops);
    const undo = await store.actions.logNight(TONIGHT, 8);
    await store.actions.togglePrep(TONIGHT, 'washHands');

    await undo!();

    expect(store.select(selectTonight).prep).toEqual(['shave', 'washHands']);
  });
});

describe('backfillNight', () => {
  const input = { nightDate: '2027-06-07', drops: 6, habitTypes: [] };

  it('adds the night and recalculates the level', async () => {
    const { coveredBy } = await store.actions.backfillNight(input);

    expect(coveredBy).toBeNull();
    expect(store.select(selectNightLogs)).toMatchObject([{ drops: 6, source: 'backfill' }]);
    expect(store.select(selectTanState).level).toBeCloseTo(1.2825);
  });

  it('is offered for the previous seven nights that have no log', async () => {
    await store.actions.backfillNight(input);

    expect(store.select(selectBackfillDates)).toEqual(
      [3, 4, 5, 6, 8, 9].map((day) => `2027-06-0${day}`),
    );
  });

  it('does not repeat a habit that the date already has', async () => {
    await store.actions.addHabit({ date: input.nightDate, type: 'gym' });

    await store.actions.backfillNight({ ...input, habitTypes: ['gym', 'swim'] });

    expect(store.select(selectHabitEvents)).toMatchObject([{ type: 'gym' }, { type: 'swim' }]);
  });

  it('undoes the log together with its habits', async () => {
    const { undo } = await store.actions.backfillNight({ ...input, habitTypes: ['gym', 'swim'] });

    await undo();

    expect(store.select(selectNightLogs)).toEqual([]);
    expect(store.select(selectHabitEvents)).toEqual([]);
  });

  it('reports a night that the starting estimate covers', async () => {
    const { actions } = await createOnboardedStore({ initialLevel: 2 });

    expect(await actions.backfillNight(input)).toMatchObject({ coveredBy: 'initialLevel' });
  });

  it('reports a night that a later check covers', async () => {
    await store.actions.saveLevelCheck({ date: TONIGHT, level: 2, isExternal: false });

    expect(await store.actions.backfillNight(input)).toMatchObject({ coveredBy: 'levelCheck' });
  });

  it('reports a covered night although it changes the fitted response factor', async () => {
    await store.actions.logNight('2027-06-09', 4);
    await store.actions.saveLevelCheck({ date: TONIGHT, level: 2, isExternal: false });

    expect(await store.actions.backfillNight(input)).toMatchObject({ coveredBy: 'levelCheck' });
  });

  it('does not report last night as covered, because it is still developing', async () => {
    const { actions } = await createOnboardedStore({ initialLevel: 2 });

    const result = await actions.backfillNight({ ...input, nightDate: '2027-06-09' });

    expect(result.coveredBy).toBeNull();
  });

  it.each([
    [TONIGHT, 'before tonight'],
    ['2027-06-07', 'already logged'],
    ['2027-06-02', 'last 7 nights'],
  ])('refuses %s', async (nightDate, message) => {
    await store.actions.backfillNight(input);

    await expect(store.actions.backfillNight({ ...input, nightDate })).rejects.toThrow(message);
  });
});

describe('createLogIfAbsent', () => {
  const loggedAt = Date.parse('2027-06-10T20:30+01:00');
  const tap: LogTap = { nightDate: TONIGHT, drops: 8, source: 'widget', loggedAt };

  it('creates one log, dated by the tap', async () => {
    expect(await store.actions.createLogIfAbsent(tap)).toBe(true);
    expect(await store.actions.createLogIfAbsent(tap)).toBe(false);

    expect(store.select(selectNightLogs)).toMatchObject([
      { source: 'widget', createdAt: loggedAt, updatedAt: loggedAt },
    ]);
  });

  it('accepts a night that is older than the back-fill window', async () => {
    advanceDays(store, 10);

    expect(await store.actions.createLogIfAbsent(tap)).toBe(true);
  });

  it('does not replace an earlier log', async () => {
    await store.actions.logNight(TONIGHT, 3);

    await store.actions.createLogIfAbsent({ ...tap, loggedAt: loggedAt + 3_600_000 });

    expect(getDropsByDate(store)).toEqual({ [TONIGHT]: 3 });
  });

  it.each([
    ['before', loggedAt, false],
    ['after', loggedAt + 3_600_000, true],
  ])('handles a tap made %s the night was deleted', async (_, tapTime, expected) => {
    await store.actions.createLogIfAbsent(tap);
    await store.actions.deleteNight(TONIGHT);

    expect(await store.actions.createLogIfAbsent({ ...tap, loggedAt: tapTime })).toBe(expected);
  });

  it('ignores a tap made before a delete-all', async () => {
    await store.actions.deleteAllData();
    advanceDays(store, 1);
    await store.actions.completeOnboarding(DEFAULT_ONBOARDING);

    expect(await store.actions.createLogIfAbsent(tap)).toBe(false);
  });
});
