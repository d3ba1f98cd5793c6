import { getDepthBand } from './level';

it.each([
  [0, null],
  [0.49, null],
  [0.5, 1],
  [1.49, 1],
  [1.5, 2],
  [2.5, 3],
  [3.5, 4],
  [9, 4],
])('puts level %d in depth band %s', (level, expected) => {
  expect(getDepthBand(level)).toBe(expected);
});
