import { createLinePath, createScale, PLOT_HEIGHT } from './scale';

const WIDTH = 300;

test('maps the x of each day back to its index', () => {
  const scale = createScale([0, 1, 2, 3], WIDTH, true);

  expect([0, 1, 2, 3].map(scale.getX).map(scale.getIndex)).toEqual([0, 1, 2, 3]);
});

test('maps an x outside the plot to the nearest end', () => {
  const scale = createScale([0, 1, 2, 3], WIDTH, true);

  expect([-WIDTH, 2 * WIDTH].map(scale.getIndex)).toEqual([0, 3]);
});

test.each([
  [0, [1]],
  [2.6, [1, 2, 3]],
  [4.2, [1, 2, 3, 4]],
  [29, [8, 16, 24]],
])('gives a peak of %d the grid levels %j', (peakLevel, expectedLevels) => {
  expect(createScale([0, peakLevel], WIDTH, true).gridLevels).toEqual(expectedLevels);
});

describe.each([true, false])('with hasGrid %s', (hasGrid) => {
  test.each([[[0, 0]], [[3, 3]], [[0, 60]]])('keeps levels %j inside the plot', (levels) => {
    const scale = createScale(levels, WIDTH, hasGrid);

    expect(levels.map(scale.getY).every((y) => y > 0 && y < PLOT_HEIGHT)).toBe(true);
  });

  test('creates a finite path from a single level', () => {
    expect(createLinePath([2], createScale([2], WIDTH, hasGrid))).toMatch(/^M[\d.]+ [\d.]+$/);
  });
});
