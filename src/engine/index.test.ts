import { projectLevels, recommendDrops } from '.';
import type { DatedHabit, Depth } from '.';
import { createHabits, createLogs, createState } from '../../test/engine/histories';

type Example = [
  initialLevel: number,
  targetDepth: Depth,
  nightIndex: number,
  dropsByNightIndex: Record<number, number>,
  habitEvents: DatedHabit[],
  expectedLevel: number,
  expectedDrops: number,
  expectedFinalLevel: number,
];

const HABITS = [...createHabits('swim', [0, 0]), ...createHabits('exfoliation', [1])];

it.each<Example>([
  [0, 2, 0, {}, [], 0, 8, 2.083],
  [0, 4, 0, {}, [], 0, 12, 4.167],
  [0, 2, 0, { 0: 8 }, [], 0, 8, 2.083],
  [0, 2, 1, { 0: 8 }, [], 1, 1, 2.083],
  [0, 3, 2, { 0: 12, 1: 1 }, [], 2.975, 2, 3.125],
  [3, 3, 0, {}, [], 3, 2, 3.125],
  [3, 3, 1, { 0: 4 }, [], 3.2, 0, 3.125],
  [0, 3, 0, { [-3]: 6 }, [], 1.2825, 8, 3.125],
  [2, 3, 0, { [-3]: 6 }, [], 2, 6, 3.125],
  [3, 3, 1, {}, HABITS, 2.4, 5, 3.057],
  [3, 3, 7, {}, [], 1.4349, 7, 3.125],
])(
  'matches the worked example for initial level %d, target %d, night %d and logs %j',
  (initialLevel, targetDepth, nightIndex, logs, habitEvents, level, drops, finalLevel) => {
    const state = createState(
      { initialLevel, nightLogs: createLogs(logs), habitEvents },
      nightIndex,
    );
    expect(state.level).toBeCloseTo(level, 4);
    expect(recommendDrops(state, targetDepth).drops).toBe(drops);
    expect(projectLevels(state, targetDepth)[14]).toBeCloseTo(finalLevel, 3);
  },
);
