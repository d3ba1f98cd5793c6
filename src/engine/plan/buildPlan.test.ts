import * as fc from 'fast-check';

import { buildPlan } from './plan';
import {
  assertProperty,
  createRequestArbitrary,
  depthArbitrary,
  stateArbitrary,
} from '../../../test/engine/arbitraries';
import { findBestScore, scoreSchedule } from '../../../test/engine/exhaustiveSearch';
import { createLogs, createState, getDate } from '../../../test/engine/histories';
import { computeReferenceOutcome } from '../../../test/engine/referenceModel';
import { countDaysBetween, listDates } from '../dates';
import type { Depth, TanState } from '../types';

const planArbitrary = fc.tuple(stateArbitrary, createRequestArbitrary()).map(([state, request]) => {
  const plan = buildPlan(state, request);
  return { state, ...request, plan, schedule: plan.nights.map(({ drops }) => drops) };
});

function buildExample(
  state: TanState,
  dayCount: number,
  targetDepth: Depth,
  everydayDepth = targetDepth,
) {
  const plan = buildPlan(state, { eventDate: getDate(dayCount), targetDepth, everydayDepth });
  return { ...plan, schedule: plan.nights.map(({ drops }) => drops) };
}

describe('any plan', () => {
  it('has one night per date from tonight to two days before the event', () => {
    assertProperty(
      fc.property(planArbitrary, ({ state, eventDate, plan }) => {
        const nightCount = countDaysBetween(state.nightDate, eventDate) - 1;
        expect(plan.nights.map(({ date }) => date)).toEqual(listDates(state.nightDate, nightCount));
      }),
    );
  });

  it('has integer counts from 0 to 12', () => {
    assertProperty(
      fc.property(planArbitrary, ({ schedule }) =>
        schedule.every((drops) => Object.is(drops, Math.abs(Math.round(drops))) && drops <= 12),
      ),
      1000,
    );
  });

  it('reports the event level of its schedule', () => {
    assertProperty(
      fc.property(planArbitrary, ({ state, plan, schedule }) => {
        expect(plan.eventLevel).toBeCloseTo(
          computeReferenceOutcome(state, schedule).eventLevel,
          12,
        );
      }),
    );
  });

  it('ranks as high as an exhaustive search of its last five nights', () => {
    assertProperty(
      fc.property(planArbitrary, ({ state, targetDepth, plan, schedule }) => {
        fc.pre(plan.isReachable);
        const bestScore = findBestScore(state, schedule, targetDepth, 5);
        expect(scoreSchedule(state, schedule, targetDepth)).toBe(bestScore);
      }),
      600,
    );
  });

  it('is unreachable only if 0 or 12 drops every night also miss, and then is as near', () => {
    assertProperty(
      fc.property(planArbitrary, ({ state, targetDepth, plan, schedule }) => {
        fc.pre(!plan.isReachable);
        const isTooPale = plan.unreachableReason === 'tooPale';
        const extreme: number[] = schedule.map(() => (isTooPale ? 12 : 0));
        if (state.loggedDrops !== null) extreme[0] = state.loggedDrops;
        const { eventLevel } = computeReferenceOutcome(state, extreme);
        expect(isTooPale ? targetDepth - eventLevel : eventLevel - targetDepth).toBeGreaterThan(
          0.25,
        );
        expect(plan.eventLevel).toBeCloseTo(eventLevel, 2);
      }),
      500,
    );
  });

  it('is lower on the day after the event', () => {
    assertProperty(
      fc.property(planArbitrary, ({ plan }) => {
        expect(plan.levels.at(-1)).toBeLessThan(plan.eventLevel);
      }),
    );
  });

  it('keeps the lower of the two depths until the final week', () => {
    const habitRate = fc.nat(100).map((thousandths) => thousandths / 1000);
    const dayCounts = fc.integer({ min: 12, max: 60 });
    assertProperty(
      fc.property(
        dayCounts,
        depthArbitrary,
        depthArbitrary,
        habitRate,
        (dayCount, targetDepth, everydayDepth, rate) => {
          const state = { ...createState(), forecastFadeRate: 0.1 + rate };
          const { levels } = buildExample(state, dayCount, targetDepth, everydayDepth);
          const lowerDepth = Math.min(targetDepth, everydayDepth);
          return levels.slice(3, dayCount - 7).every((level) => Math.abs(level - lowerDepth) < 0.5);
        },
      ),
    );
  });
});

describe('buildPlan', () => {
  it('peaks on the event day when it builds for a week', () => {
    const plan = buildExample(createState(), 7, 3);
    expect(plan.levels.indexOf(Math.max(...plan.levels))).toBe(7);
  });

  it('spreads the drops evenly over the final week', () => {
    const { schedule } = buildExample(createState(), 8, 4);
    expect(Math.max(...schedule) - Math.min(...schedule)).toBeLessThanOrEqual(1);
  });

  it('exceeds 2 drops per depth when the target needs it', () => {
    expect(buildExample(createState(), 3, 3)).toMatchObject({
      schedule: [6, 7],
      isReachable: true,
    });
  });

  it("fixes tonight's entry at its log", () => {
    const state = createState({ nightLogs: createLogs({ 0: 11 }) });
    expect(buildExample(state, 5, 3).schedule[0]).toBe(11);
  });

  it('starts building before the final week when that week is too short', () => {
    const state = { ...createState(), responseFactor: 0.4, forecastFadeRate: 0.27 };
    expect(buildExample(state, 30, 4, 1).isReachable).toBe(true);
  });

  it('aims for the target when a rising level is possible only at the edge of the tolerance', () => {
    const state = { ...createState(), forecastFadeRate: 1.5 / 3.7505 };
    expect(buildExample(state, 30, 4).eventLevel).toBeCloseTo(4, 1);
  });

  it('rests every night when the level cannot fade in time', () => {
    const plan = buildExample(createState({ initialLevel: 3 }), 3, 1);
    expect(plan).toMatchObject({ schedule: [0, 0], unreachableReason: 'tooDark' });
  });

  it('uses 12 drops on every open night when the level cannot build in time', () => {
    const plan = buildExample(createState({ nightLogs: createLogs({ 0: 0 }) }), 3, 4);
    expect(plan).toMatchObject({ schedule: [0, 12], unreachableReason: 'tooPale' });
  });

  it('reaches depth 1 when every day removes the whole level', () => {
    expect(buildExample({ ...createState(), forecastFadeRate: 1 }, 10, 1).eventLevel).toBe(1);
  });
});
