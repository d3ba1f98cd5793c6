import { searchArticles } from './searchArticles';

function searchIds(query: string) {
  return searchArticles(query).map(({ id }) => id);
}

test.each([
  ['  SWIMMING ', 'swimming'],
  ['swims', 'swimming'],
  ['streaky', 'streaks'],
  ['palms   stained', 'streaks'],
  ['How do I fix streaks?', 'streaks'],
  ['wedd', 'big-day'],
  ['spf 30', 'sunscreen'],
  ['pregnancy', 'patch-test'],
  ['“retinol”', 'acids-and-retinoids'],
  ['rétinol', 'acids-and-retinoids'],
])('ranks first for "%s" the article %s', (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

test.each([
  ['color', 'colour'],
  ['colou', 'colour'],
  ['moisturizer', 'moisturiser'],
  ["doesn't", 'doesn’t'],
  ['doesnt', 'doesn’t'],
  ['self tan', 'self-tan'],
  ['selftan', 'self-tan'],
])('finds the same articles for "%s" and "%s"', (query, equivalentQuery) => {
  expect(searchIds(query)).not.toEqual([]);
  expect(searchIds(query).sort()).toEqual(searchIds(equivalentQuery).sort());
});

test('requires every word of the query', () => {
  expect(searchIds('lemon wedding')).toEqual([]);
});

test.each(['zebra', '(zebra[', '日焼け'])('finds nothing for "%s"', (query) => {
  expect(searchIds(query)).toEqual([]);
});
