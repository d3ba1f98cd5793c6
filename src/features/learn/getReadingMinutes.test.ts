import { getReadingMinutes } from './getReadingMinutes';

test.each([
  [1, 1],
  [200, 1],
  [201, 2],
])('%i words take %i min', (wordCount, expectedMinutes) => {
  expect(getReadingMinutes('word '.repeat(wordCount))).toBe(expectedMinutes);
});

test('does not count Markdown markers', () => {
  expect(getReadingMinutes('## word\n| --- |\n'.repeat(200))).toBe(1);
});
