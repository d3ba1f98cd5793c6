import * as fc from 'fast-check';

import { buildPlan, resolvePlan } from './plan/plan';
import { recommendTonight } from './tonight';
import {
  assertProperty,
  createHistoryArbitrary,
  createRequestArbitrary,
  dropsArbitrary,
  stateArbitrary,
} from '../../test/engine/arbitraries';
import { createState, getDate, removeLog, setLog } from '../../test/engine/histories';

describe('recommendTonight', () => {
  const shortPlan = {
    eventDate: getDate(3),
    targetDepth: 3,
    nights: [
      { date: getDate(0), drops: 5 },
      { date: getDate(1), drops: 8 },
    ],
  } as const;

  it('gives the everyday count without a plan', () => {
    expect(recommendTonight(createState(), 2, null)).toEqual({ drops: 8, reason: 'building' });
  });

  it.each([
    ['the stored count while the plan is on target', 0, 5, 'plan'],
    ['the rebuilt count after a missed night', 1, 12, 'plan'],
    ['no drops on the night before the event', 2, 0, 'plan'],
    ['the everyday count on the night of the event', 3, 8, 'building'],
  ])('gives %s', (_title, nightIndex, drops, reason) => {
    expect(recommendTonight(createState({}, nightIndex), 2, shortPlan)).toEqual({ drops, reason });
  });

  it("equals tonight's entry in the resolved plan", () => {
    assertProperty(
      fc.property(
        stateArbitrary,
        stateArbitrary,
        createRequestArbitrary(),
        (oldState, state, request) => {
          const plan = { ...request, nights: buildPlan(oldState, request).nights };
          const resolved = resolvePlan(
            { ...state, loggedDrops: null },
            plan,
            request.everydayDepth,
          );
          const { drops } = recommendTonight(state, request.everydayDepth, plan);
          expect(drops).toBe(resolved.nights[0]?.drops);
        },
      ),
      500,
    );
  });

  it("is unchanged by tonight's own log", () => {
    const requests = fc.option(createRequestArbitrary(10), { freq: 2 });
    assertProperty(
      fc.property(
        createHistoryArbitrary(10),
        requests,
        dropsArbitrary,
        (history, request, drops) => {
          const plan = request && { ...request, ...buildPlan(createState(history, 8), request) };
          const before = createState(removeLog(history, getDate(10)), 10);
          const after = createState(setLog(history, getDate(10), drops), 10);
          expect(recommendTonight(after, 3, plan)).toEqual(recommendTonight(before, 3, plan));
        },
      ),
    );
  });
});
