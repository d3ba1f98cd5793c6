import * as fc from 'fast-check';

import { buildPlan, resolvePlan } from './plan';
import {
  assertProperty,
  createHistoryArbitrary,
  createRequestArbitrary,
  stateArbitrary,
} from '../../../test/engine/arbitraries';
import { createLogs, createState, getDate, setLog } from '../../../test/engine/histories';
import type { TanHistory } from '../types';

const REQUEST = { eventDate: getDate(6), targetDepth: 3, everydayDepth: 2 } as const;
const PLAN = { ...REQUEST, nights: buildPlan(createState(), REQUEST).nights };
const SCHEDULE = PLAN.nights.map(({ drops }) => drops);

function resolveAfterLogs(loggedDrops: number[], nightIndex: number) {
  return resolvePlan(createState({ nightLogs: createLogs(loggedDrops) }, nightIndex), PLAN, 2);
}

describe('resolvePlan', () => {
  it('keeps the stored nights after a deviation that still ends on target', () => {
    const resolved = resolveAfterLogs([SCHEDULE[0]! + 1], 1);
    expect(resolved).toMatchObject({ nights: PLAN.nights, isRebuilt: false, isReachable: true });
  });

  it('rebuilds after missed nights', () => {
    expect(resolveAfterLogs([], 2)).toMatchObject({ isRebuilt: true, isReachable: true });
  });

  it('keeps the planned counts of past nights and of a logged tonight in a rebuild', () => {
    const { nights, isRebuilt } = resolveAfterLogs([0, 12], 1);
    expect(isRebuilt).toBe(true);
    expect(nights.slice(0, 2)).toEqual(PLAN.nights.slice(0, 2));
  });

  it('becomes too pale when too few nights remain', () => {
    const { eventLevel, unreachableReason } = resolveAfterLogs([0, 0, 0, 0, 4], 4);
    expect(unreachableReason).toBe('tooPale');
    expect(eventLevel).toBeCloseTo(0.95, 12);
  });

  describe.each([
    { title: 'the night before the event', nightIndex: 5, levelCount: 3 },
    { title: 'the night of the event', nightIndex: 6, levelCount: 2 },
  ])('on $title', ({ nightIndex, levelCount }) => {
    it('reports the planned level if the plan was followed', () => {
      const { levels } = buildPlan(createState(), REQUEST);
      expect(resolveAfterLogs(SCHEDULE, nightIndex)).toMatchObject({
        eventLevel: levels[6],
        levels: levels.slice(-levelCount),
        isReachable: true,
      });
    });

    it('has nothing to rebuild if the plan was missed', () => {
      expect(resolveAfterLogs([], nightIndex)).toMatchObject({
        nights: PLAN.nights,
        isRebuilt: false,
        unreachableReason: 'tooPale',
      });
    });
  });

  it('keeps the stored nights after the event', () => {
    expect(resolveAfterLogs([], 20)).toMatchObject({ nights: PLAN.nights, isRebuilt: false });
  });

  it("does not rebuild when tonight's planned count is logged", () => {
    assertProperty(
      fc.property(stateArbitrary, createRequestArbitrary(), (state, request) => {
        const { nights } = buildPlan({ ...state, loggedDrops: null }, request);
        const loggedState = { ...state, loggedDrops: nights[0]!.drops };
        return !resolvePlan(loggedState, { ...request, nights }, request.everydayDepth).isRebuilt;
      }),
      1000,
    );
  });

  it('never rebuilds a plan that is followed to the event without habits', () => {
    assertProperty(
      fc.property(createHistoryArbitrary(9), createRequestArbitrary(10), (records, request) => {
        let history: TanHistory = { ...records, habitEvents: [] };
        const plan = { ...request, nights: buildPlan(createState(history, 10), request).nights };
        return plan.nights.every(({ date, drops }, index) => {
          history = setLog(history, date, drops);
          return !resolvePlan(createState(history, 11 + index), plan, request.everydayDepth)
            .isRebuilt;
        });
      }),
      60,
    );
  });

  it('does not rebuild its own result', () => {
    assertProperty(
      fc.property(
        stateArbitrary,
        stateArbitrary,
        createRequestArbitrary(),
        (oldState, state, request) => {
          const plan = { ...request, nights: buildPlan(oldState, request).nights };
          const { nights } = resolvePlan(state, plan, request.everydayDepth);
          return !resolvePlan(state, { ...plan, nights }, request.everydayDepth).isRebuilt;
        },
      ),
    );
  });
});
