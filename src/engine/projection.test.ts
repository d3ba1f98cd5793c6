import * as fc from 'fast-check';

import { buildPlan } from './plan/plan';
import { projectFade, projectLevels } from './projection';
import {
  assertProperty,
  createHistoryArbitrary,
  createRequestArbitrary,
  depthArbitrary,
  stateArbitrary,
} from '../../test/engine/arbitraries';
import { createHabits, createLogs, createState, getDate } from '../../test/engine/histories';

describe('projectLevels', () => {
  it('returns 15 mornings, starting with the current level', () => {
    const levels = projectLevels(createState({ initialLevel: 2 }), 3);
    expect(levels).toHaveLength(15);
    expect(levels[0]).toBe(2);
  });

  it("uses tonight's log instead of its count", () => {
    expect(projectLevels(createState({ nightLogs: createLogs({ 0: 2 }) }), 3)[1]).toBe(0.25);
  });

  it('scales the level per drop by the response factor', () => {
    expect(projectLevels({ ...createState(), responseFactor: 0.5 }, 4)[1]).toBe(0.75);
  });

  it('ends lower after four swims are added to this week', () => {
    const swimIndexes = fc.array(fc.integer({ min: 24, max: 30 }), { minLength: 4, maxLength: 4 });
    assertProperty(
      fc.property(
        createHistoryArbitrary(30),
        depthArbitrary,
        swimIndexes,
        (history, depth, indexes) => {
          const habitEvents = [...history.habitEvents, ...createHabits('swim', indexes)];
          const before = projectLevels(createState(history, 30), depth);
          const after = projectLevels(createState({ ...history, habitEvents }, 30), depth);
          expect(after[14]).toBeLessThan(before[14]!);
        },
      ),
      1000,
    );
  });

  it("follows a plan's curve up to the event", () => {
    assertProperty(
      fc.property(stateArbitrary, createRequestArbitrary(), (state, request) => {
        const plan = buildPlan(state, request);
        const expected = plan.levels.slice(0, -1).slice(0, 15);
        const levels = projectLevels(state, request.everydayDepth, plan.nights);
        expect(levels.slice(0, expected.length)).toEqual(expected);
      }),
    );
  });

  it("resumes the everyday count after a plan's rest night", () => {
    const levels = projectLevels(createState(), 2, [{ date: getDate(-1), drops: 3 }]);
    expect(levels.slice(0, 3)).toEqual([0, 0, 1]);
  });
});

describe('projectFade', () => {
  it('decays by 10% a day without habits', () => {
    expect(projectFade(createState({ initialLevel: 3 }))[14]).toBeCloseTo(3 * 0.9 ** 14, 12);
  });

  it('develops the drops already logged tonight', () => {
    const levels = projectFade(createState({ nightLogs: createLogs({ 0: 8 }) }));
    expect(levels.slice(0, 4)).toEqual([0, 1, 1.9, 1.71]);
  });
});
