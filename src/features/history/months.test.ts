import { listMonthDates, listWeeks, shiftMonth } from './months';

test('starts each week on Monday', () => {
  expect(listWeeks('2027-06-01')[0]?.slice(0, 2)).toEqual([null, '2027-06-01']);
});

test.each([
  ['2027-02-01', 4],
  ['2027-06-01', 5],
  ['2027-05-01', 6],
])('lays out the month of %s in %d weeks', (month, expectedCount) => {
  expect(listWeeks(month)).toHaveLength(expectedCount);
});

test('includes a leap day', () => {
  expect(listMonthDates('2028-02-01').at(-1)).toBe('2028-02-29');
});

test('shifts a month across a year boundary', () => {
  expect(shiftMonth('2027-01-01', -1)).toBe('2026-12-01');
});
