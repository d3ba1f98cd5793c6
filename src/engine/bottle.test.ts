import * as fc from 'fast-check';

import {
  computeBottleBalance,
  computeDeliveryMatch,
  computeRemainingDrops,
  computeUsageRate,
  estimateDaysToEmpty,
} from './bottle';
import { assertProperty } from '../../test/engine/arbitraries';
import { createLogs, getDate } from '../../test/engine/histories';

function createNightlyLogs(drops: number) {
  return createLogs(new Array<number>(14).fill(drops));
}

describe('remaining drops', () => {
  const startedAt = Date.parse('2027-06-10T21:00+01:00');
  const bottle = { capacityDrops: 600, adjustmentDrops: 0, startedAt, startNightDate: getDate(0) };

  function createLog(nightIndex: number, drops: number, createdAt = startedAt + 1) {
    return { nightDate: getDate(nightIndex), drops, createdAt };
  }

  it.each(['Europe/London', 'Asia/Tokyo', 'Pacific/Auckland'])(
    'subtracts the same logs in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const nightLogs = [createLog(0, 3), createLog(1, 4), createLog(2, 5)];
      expect(computeRemainingDrops(bottle, nightLogs)).toBe(588);
    },
  );

  it('follows a log that is replaced and then deleted', () => {
    const versions = [[createLog(0, 6)], [createLog(0, 4)], []];
    expect(versions.map((logs) => computeRemainingDrops(bottle, logs))).toEqual([594, 596, 600]);
  });

  it('adds the adjustment', () => {
    expect(computeRemainingDrops({ ...bottle, adjustmentDrops: -20 }, [createLog(0, 6)])).toBe(574);
  });

  it('excludes a log created before the bottle on the same night', () => {
    expect(computeRemainingDrops(bottle, [createLog(0, 6, startedAt - 1)])).toBe(600);
  });

  it('includes a log created in the same millisecond as the bottle', () => {
    expect(computeRemainingDrops(bottle, [createLog(0, 6, startedAt)])).toBe(594);
  });

  it('excludes a back-filled night from before the bottle', () => {
    expect(computeRemainingDrops(bottle, [createLog(-1, 6)])).toBe(600);
  });

  it('stops at 0 when the balance is negative', () => {
    const nearlyEmpty = { ...bottle, adjustmentDrops: -597 };
    expect(computeBottleBalance(nearlyEmpty, [createLog(0, 5)])).toBe(-2);
    expect(computeRemainingDrops(nearlyEmpty, [createLog(0, 5)])).toBe(0);
  });
});

describe('computeUsageRate', () => {
  it.each<[string, Record<number, number>, number, number | null]>([
    ['is null with two logs', [6, 6], 2, null],
    ['is null when the third log has left the window', [6, 6, 6], 15, null],
    ['is 0 for three rest nights', [0, 0, 0], 2, 0],
    ['includes a logged tonight', [3, 3, 6], 2, 4],
    ['excludes an unlogged tonight', [3, 3, 6], 3, 4],
    ['counts an unlogged night as 0', [3, 3, 6], 4, 3],
    ['spans 14 nights when the first log is older', { 0: 12, 28: 5, 29: 5, 30: 4 }, 30, 1],
    ['ignores future logs', [3, 3, 3, 12], 2, 3],
  ])('%s', (_title, dropsByNightIndex, nightIndex, expected) => {
    expect(computeUsageRate(createLogs(dropsByNightIndex), getDate(nightIndex))).toBe(expected);
  });
});

describe('estimateDaysToEmpty', () => {
  it('gives 86 days for 516 drops at 6 a night', () => {
    expect(estimateDaysToEmpty(516, createNightlyLogs(6), getDate(14))).toBe(86);
  });

  it('gives 286 days for 572 drops at 4 on alternate nights', () => {
    const nightLogs = createNightlyLogs(4).filter((_, index) => index % 2 === 0);
    expect(estimateDaysToEmpty(572, nightLogs, getDate(14))).toBe(286);
  });

  it('is null at a rate of 0', () => {
    expect(estimateDaysToEmpty(600, createNightlyLogs(0), getDate(14))).toBeNull();
  });

  it('is 0 for an overdrawn bottle', () => {
    expect(estimateDaysToEmpty(-2, createNightlyLogs(6), getDate(14))).toBe(0);
  });

  it('loses no day to floating-point error when the quotient is whole', () => {
    const counts = fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 3, maxLength: 14 });
    assertProperty(
      fc.property(counts, fc.nat(30), (drops, multiple) => {
        const remainingDrops = multiple * drops.reduce((sum, count) => sum + count);
        const days = estimateDaysToEmpty(remainingDrops, createLogs(drops), getDate(drops.length));
        expect(days).toBe(multiple * drops.length);
      }),
    );
  });
});

describe('computeDeliveryMatch', () => {
  it.each([
    [0, 'tooLate', 0, 10],
    [41, 'tooLate', 0, 4],
    [42, 'ok', 0, 3],
    [60, 'ok', 0, 0],
    [186, 'ok', 21, 0],
    [187, 'tooEarly', 21, 0],
  ])(
    'rates %d drops at 6 a night as %s for a delivery in 10 days',
    (remainingDrops, status, daysLeftAtDelivery, daysWithoutDrops) => {
      const match = computeDeliveryMatch(
        remainingDrops,
        createNightlyLogs(6),
        getDate(14),
        getDate(24),
      );
      expect(match).toEqual({ status, daysToDelivery: 10, daysLeftAtDelivery, daysWithoutDrops });
    },
  );

  it('is null without an estimate', () => {
    expect(computeDeliveryMatch(600, [], getDate(14), getDate(24))).toBeNull();
  });

  it('is null for a delivery date in the past', () => {
    expect(computeDeliveryMatch(600, createNightlyLogs(6), getDate(14), getDate(13))).toBeNull();
  });
});
