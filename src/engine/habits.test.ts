import { computeHabitImpacts, summarizeHabits } from './habits';
import { createHabits, createState, getDate } from '../../test/engine/histories';

describe('summarizeHabits', () => {
  it('averages the events of the 14 days that end today', () => {
    const summary = summarizeHabits(createHabits('swim', [-14, -13, 0, 1]), getDate(0));
    expect(summary.forecastFadeRate).toBeCloseTo(0.1 + (2 * 0.05) / 14, 12);
  });

  it("adds every event dated today to today's fade rate", () => {
    const summary = summarizeHabits(createHabits('hotShower', [-1, 0, 0]), getDate(0));
    expect(summary.fadeRate).toBeCloseTo(0.14, 12);
  });
});

describe('computeHabitImpacts', () => {
  it('lists the weekly fade of every type, largest first', () => {
    const habitEvents = [
      ...createHabits('swim', [-3, -2, -1, 0]),
      ...createHabits('hotShower', [-5, -4, -3, -2, -1, 0]),
      ...createHabits('exfoliation', [-6]),
    ];
    expect(computeHabitImpacts(createState({ habitEvents }))).toEqual([
      { type: 'swim', eventCount: 4, weeklyFadeRate: 0.1 },
      { type: 'hotShower', eventCount: 6, weeklyFadeRate: 0.06 },
      { type: 'exfoliation', eventCount: 1, weeklyFadeRate: 0.05 },
      { type: 'gym', eventCount: 0, weeklyFadeRate: 0 },
    ]);
  });
});
