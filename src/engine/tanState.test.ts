import * as fc from 'fast-check';

import { computeLevelSeries, computeTanState } from './tanState';
import { assertProperty, createHistoryArbitrary } from '../../test/engine/arbitraries';
import {
  createHabits,
  createHistory,
  createLogs,
  createState,
  getDate,
} from '../../test/engine/histories';
import { computeReferenceLevel } from '../../test/engine/referenceModel';

describe('computeTanState', () => {
  it.each([
    { nightCount: 30, runCount: 300 },
    { nightCount: 1000, runCount: 15 },
  ])('equals the reference model over $nightCount nights', ({ nightCount, runCount }) => {
    assertProperty(
      fc.property(createHistoryArbitrary(nightCount), fc.nat(37), (history, offset) => {
        const { level, nightDate, responseFactor } = createState(history, nightCount - offset);
        expect(level).toBeCloseTo(computeReferenceLevel(history, nightDate, responseFactor), 12);
      }),
      runCount,
    );
  });

  it('does not depend on the order of the records', () => {
    assertProperty(
      fc.property(createHistoryArbitrary(30), (history) => {
        const reversed = {
          ...history,
          nightLogs: [...history.nightLogs].reverse(),
          habitEvents: [...history.habitEvents].reverse(),
          levelChecks: [...history.levelChecks].reverse(),
        };
        expect(createState(reversed, 30)).toEqual(createState(history, 30));
      }),
    );
  });

  it('ignores records dated after the night', () => {
    const futureRecords = {
      nightLogs: createLogs({ 1: 12 }),
      habitEvents: createHabits('swim', [1]),
      levelChecks: [{ date: getDate(3), level: 4 }],
    };
    expect(createState(futureRecords)).toEqual(createState());
  });

  it("reports half of the previous night's level as pending", () => {
    const state = createState({ nightLogs: createLogs({ 0: 8 }) }, 1);
    expect(state).toMatchObject({ level: 1, pendingLevel: 1 });
  });

  it('distinguishes a log of 0 drops from no log', () => {
    expect(createState({ nightLogs: createLogs({ 0: 0 }) }).loggedDrops).toBe(0);
    expect(createState().loggedDrops).toBeNull();
  });

  it('limits the fade of one day to the whole level', () => {
    const habitEvents = createHabits('exfoliation', new Array<number>(12).fill(0));
    expect(createState({ initialLevel: 3, habitEvents }, 1).level).toBe(0);
  });

  it('adds the pending level on top of a check', () => {
    const records = {
      nightLogs: createLogs({ 0: 8 }),
      levelChecks: [{ date: getDate(1), level: 3, isExternal: true }],
    };
    expect(createState(records, 1).level).toBe(3);
    expect(createState(records, 2).level).toBeCloseTo(3 * 0.9 + 1, 12);
  });

  it('lets a check on the start date lower the initial level', () => {
    const levelChecks = [{ date: getDate(0), level: 1 }];
    expect(createState({ initialLevel: 3, levelChecks }).level).toBe(1);
  });
});

describe('computeLevelSeries', () => {
  it('gives the level of computeTanState for every date, whatever checks follow it', () => {
    assertProperty(
      fc.property(createHistoryArbitrary(30), (history) => {
        const levels = computeLevelSeries(history, getDate(-9), getDate(20), getDate(30));
        expect(levels).toEqual(
          Array.from({ length: 30 }, (_, index) => createState(history, index - 9).level),
        );
      }),
      30,
    );
  });

  describe('with a reset of the response factor on day 5', () => {
    const history = createHistory({
      nightLogs: createLogs([8, 2, 2, 2, 2, 2, 2]),
      levelChecks: [{ date: getDate(2), level: 1 }],
    });
    const resetHistory = { ...history, responseResetDate: getDate(5) };
    const levels = computeLevelSeries(resetHistory, getDate(0), getDate(7), getDate(7));

    it('keeps the earlier levels', () => {
      expect(levels[4]).toBe(createState(history, 4).level);
    });

    it('uses a factor of 1 from that day', () => {
      expect(levels[5]).toBeCloseTo(computeReferenceLevel(history, getDate(5), 1), 12);
    });
  });

  it('ends on the current level when the range extends into the future', () => {
    assertProperty(
      fc.property(createHistoryArbitrary(30), (history) => {
        const levels = computeLevelSeries(history, getDate(10), getDate(40), getDate(25));
        expect(levels.slice(15)).toEqual([computeTanState(history, getDate(25)).level]);
      }),
    );
  });

  it('is empty for a range in the future', () => {
    expect(computeLevelSeries(createHistory(), getDate(1), getDate(30), getDate(0))).toEqual([]);
  });
});
