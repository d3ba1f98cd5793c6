import * as fc from 'fast-check';

import { listDates } from './dates';
import { computeDropsByLogPattern } from './logPatterns';
import { buildPlan } from './plan/plan';
import { computeTanState } from './tanState';
import { recommendTonight } from './tonight';
import type { Depth, LocalDate, StoredPlan, TanHistory } from './types';
import {
  assertProperty,
  createHistoryArbitrary,
  createRequestArbitrary,
  depthArbitrary,
} from '../../test/engine/arbitraries';
import {
  createHabits,
  createHistory,
  createLogs,
  createState,
  getDate,
  setLog,
} from '../../test/engine/histories';

/** The app's counts, each from a full history, for every pattern that `isIncluded` accepts. */
function computeAppCounts(
  firstHistory: TanHistory,
  firstNightDate: LocalDate,
  depth: Depth,
  plan: StoredPlan | null,
  isIncluded: (pattern: string) => boolean = () => true,
): Record<string, number> {
  const dates = listDates(firstNightDate, 10);
  const counts: Record<string, number> = {};
  function openApp(pattern: string, history: TanHistory): void {
    const nightDate = dates[pattern.length];
    if (!nightDate || !isIncluded(pattern)) return;
    const state = computeTanState(history, nightDate);
    const { drops } = recommendTonight(state, depth, plan);
    counts[pattern] = drops;
    openApp(`${pattern}0`, history);
    openApp(`${pattern}1`, setLog(history, nightDate, state.loggedDrops ?? drops));
  }
  openApp('', firstHistory);
  return counts;
}

const scenarioArbitrary = fc
  .tuple(createHistoryArbitrary(20), depthArbitrary, fc.option(createRequestArbitrary(19)))
  .map(([history, depth, request]) => {
    const plan = request && { ...request, ...buildPlan(createState(history, 19), request) };
    return { history, depth, plan };
  });

describe('computeDropsByLogPattern', () => {
  it('starts tonight when tonight has no log', () => {
    expect(computeDropsByLogPattern(createHistory(), getDate(0), 2, null)).toMatchObject({
      firstNightDate: getDate(0),
      dropsByLogPattern: { '': 8, '0': 8, '1': 1, '10': 2 },
    });
  });

  it('starts tomorrow when tonight is logged', () => {
    const history = createHistory({ nightLogs: createLogs({ 0: 8 }) });
    expect(computeDropsByLogPattern(history, getDate(0), 2, null)).toMatchObject({
      firstNightDate: getDate(1),
      dropsByLogPattern: { '': 1 },
    });
  });

  it("equals the app's count for all 1,023 patterns", () => {
    assertProperty(
      fc.property(scenarioArbitrary, ({ history, depth, plan }) => {
        const result = computeDropsByLogPattern(history, getDate(20), depth, plan);
        const expected = computeAppCounts(history, result.firstNightDate, depth, plan);
        expect(result.dropsByLogPattern).toEqual(expected);
      }),
      10,
    );
  });

  it("equals the app's count along one random pattern in many histories", () => {
    assertProperty(
      fc.property(scenarioArbitrary, fc.stringMatching(/^[01]{9}$/), (scenario, pattern) => {
        const { history, depth, plan } = scenario;
        const { firstNightDate, dropsByLogPattern } = computeDropsByLogPattern(
          history,
          getDate(20),
          depth,
          plan,
        );
        expect(dropsByLogPattern).toMatchObject(
          computeAppCounts(history, firstNightDate, depth, plan, (key) => pattern.startsWith(key)),
        );
      }),
    );
  });

  it('accounts for logs and habits with future dates', () => {
    const history = createHistory({
      nightLogs: createLogs({ 1: 5 }),
      habitEvents: createHabits('exfoliation', [1, 2]),
    });
    const { dropsByLogPattern } = computeDropsByLogPattern(history, getDate(0), 3, null);
    expect(dropsByLogPattern).toEqual(computeAppCounts(history, getDate(0), 3, null));
  });

  it('has no keys from the date of a future check', () => {
    const history = createHistory({ levelChecks: [{ date: getDate(1), level: 3 }] });
    const { dropsByLogPattern } = computeDropsByLogPattern(history, getDate(0), 2, null);
    expect(dropsByLogPattern).toEqual({ '': 8 });
  });
});
