import * as fc from 'fast-check';

import { recommendDrops } from './count';
import { assertProperty, depthArbitrary, stateArbitrary } from '../../test/engine/arbitraries';
import { createState } from '../../test/engine/histories';

describe('recommendDrops', () => {
  it.each([
    [0, 2, 8, 'building'],
    [0, 3, 12, 'building'],
    [0, 4, 12, 'capped'],
    [2.5, 3, 4, 'toppingUp'],
    [3.04, 3, 2, 'toppingUp'],
    [3.05, 3, 0, 'rest'],
  ] as const)(
    'at level %d and target %d gives %d drops, %s',
    (initialLevel, depth, drops, reason) => {
      expect(recommendDrops(createState({ initialLevel }), depth)).toEqual({ drops, reason });
    },
  );

  it('gives a rest night when the pending level will reach the target', () => {
    const state = { ...createState(), level: 1.5, pendingLevel: 1.5 };
    expect(recommendDrops(state, 2)).toEqual({ drops: 0, reason: 'rest' });
  });

  it('halves the count at twice the response factor', () => {
    expect(recommendDrops({ ...createState(), responseFactor: 2 }, 2).drops).toBe(4);
  });

  it('never gives more drops for a higher level', () => {
    assertProperty(
      fc.property(stateArbitrary, depthArbitrary, (state, depth) => {
        const { drops } = recommendDrops({ ...state, level: state.level + 0.1 }, depth);
        expect(drops).toBeLessThanOrEqual(recommendDrops(state, depth).drops);
      }),
    );
  });
});
