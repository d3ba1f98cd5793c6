import * as fc from 'fast-check';

import { recommendDrops } from './count';
import type { TanHistory } from './types';
import {
  assertProperty,
  createHistoryArbitrary,
  depthArbitrary,
} from '../../test/engine/arbitraries';
import { createHistory, createLogs, createState, getDate } from '../../test/engine/histories';
import { computeReferenceLevel } from '../../test/engine/referenceModel';

const UNFITTED = { responseFactor: 1, fittedCheckCount: 0 };

/** Two drops every night, with an exact check each week on skin that has `responseFactor`. */
function createCheckedHistory(responseFactor: number, weekCount: number): TanHistory {
  const nightLogs = createLogs(new Array<number>(7 * weekCount).fill(2));
  const history = createHistory({ initialLevel: 1, nightLogs });
  const levelChecks = Array.from({ length: weekCount }, (_, week) => {
    const date = getDate(7 * (week + 1));
    return { date, level: computeReferenceLevel(history, date, responseFactor) };
  });
  return { ...history, levelChecks };
}

describe('the response factor', () => {
  const nightLogs = createLogs({ 0: 8 });
  const check = { date: getDate(2), level: 1 };

  it('is exactly 1 without checks', () => {
    assertProperty(
      fc.property(createHistoryArbitrary(30, 0), (history) => {
        expect(createState(history, 30)).toMatchObject(UNFITTED);
      }),
    );
  });

  it.each([0.5, 1, 1.5])('converges to a true factor of %d', (expected) => {
    const state = createState(createCheckedHistory(expected, 12), 84);
    expect(state.responseFactor).toBeCloseTo(expected, 1);
    expect(state.fittedCheckCount).toBe(12);
  });

  it('moves only part of the way toward a single check', () => {
    const { responseFactor } = createState({ nightLogs, levelChecks: [check] }, 2);
    expect(responseFactor).toBeGreaterThan(1 / 1.9);
    expect(responseFactor).toBeLessThan(1);
  });

  it.each([
    [0.1, 0.4],
    [5, 2],
  ])('clamps a true factor of %d to %d', (trueFactor, expected) => {
    expect(createState(createCheckedHistory(trueFactor, 4), 28).responseFactor).toBe(expected);
  });

  it('uses the latest 26 checks', () => {
    expect(createState(createCheckedHistory(0.7, 30), 210).fittedCheckCount).toBe(26);
  });

  it('is unchanged by a break of years', () => {
    const history = createCheckedHistory(0.7, 4);
    expect(createState(history, 2000).responseFactor).toBe(createState(history, 28).responseFactor);
  });

  it('excludes an external check, which still sets the level', () => {
    const levelChecks = [{ ...check, isExternal: true }];
    expect(createState({ nightLogs, levelChecks }, 2)).toMatchObject({ ...UNFITTED, level: 1 });
  });

  it('measures the next check from an external check', () => {
    const levelChecks = [
      { date: getDate(0), level: 2, isExternal: true },
      { date: getDate(2), level: 2 * 0.81 + 1.9 },
    ];
    expect(createState({ nightLogs, levelChecks }, 2).responseFactor).toBeCloseTo(1, 12);
  });

  it('excludes a check that follows no drops', () => {
    expect(createState({ initialLevel: 3, levelChecks: [check] }, 2)).toMatchObject(UNFITTED);
  });

  it('excludes a check on the reset date, which still sets the level', () => {
    const history = { nightLogs, levelChecks: [check], responseResetDate: check.date };
    expect(createState(history, 2)).toMatchObject({ ...UNFITTED, level: 1 });
  });

  it('includes checks after the reset date', () => {
    const history = { ...createCheckedHistory(0.7, 4), responseResetDate: getDate(7) };
    expect(createState(history, 28).fittedCheckCount).toBe(3);
  });
});

describe('a mistaken check', () => {
  it('leaves the count an integer from 0 to 12', () => {
    const validCounts = Array.from({ length: 13 }, (_, drops) => drops);
    assertProperty(
      fc.property(createHistoryArbitrary(10), depthArbitrary, (history, depth) => {
        expect(validCounts).toContainEqual(recommendDrops(createState(history, 10), depth).drops);
      }),
      500,
    );
  });
});
