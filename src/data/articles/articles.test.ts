import { ARTICLES, SECTIONS } from '.';
import { computeTanState, recommendDrops } from '../../engine';

test('every article has its own id', () => {
  expect(new Set(ARTICLES.map(({ id }) => id)).size).toBe(ARTICLES.length);
});

test('articles cover every section, in the order of the sections', () => {
  expect([...new Set(ARTICLES.map(({ section }) => section))]).toEqual(SECTIONS);
});

test.each([
  ['depths', 0, 2],
  ['tonights-count', 1.8, 3],
] as const)('the worked example in %s agrees with the engine', (articleId, initialLevel, depth) => {
  const startDate = '2027-06-10';
  const history = { startDate, initialLevel, nightLogs: [], habitEvents: [], levelChecks: [] };
  const { drops } = recommendDrops(computeTanState(history, startDate), depth);

  expect(ARTICLES.find(({ id }) => id === articleId)?.body).toContain(` ${drops} drops`);
});
