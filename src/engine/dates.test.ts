import * as fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  getInstantOnNight,
  getNextRollover,
  getNightDate,
  isLocalDate,
  listDates,
  toDate,
  toLocalDate,
} from './dates';
import { assertProperty } from '../../test/engine/arbitraries';

describe('getNightDate', () => {
  it.each([
    ['2027-06-10T18:00', '2027-06-10'],
    ['2027-06-11T00:30', '2027-06-10'],
    ['2027-06-11T05:59', '2027-06-10'],
    ['2027-06-11T06:00', '2027-06-11'],
    ['2028-01-01T02:00', '2027-12-31'],
  ])('maps local time %s to %s', (time, expected) => {
    expect(getNightDate(new Date(time))).toBe(expected);
  });

  it.each(['00:30', '01:30', '05:30'])('keeps %s UTC on one night as clocks go back', (time) => {
    expect(getNightDate(new Date(`2027-10-31T${time}Z`))).toBe('2027-10-30');
  });

  it('rolls over at 06:00 on the wall clock after clocks go forward', () => {
    expect(getNightDate(new Date('2027-03-28T04:59Z'))).toBe('2027-03-27');
    expect(getNightDate(new Date('2027-03-28T05:00Z'))).toBe('2027-03-28');
  });

  it('gives one night for an evening in Singapore and the same evening in Los Angeles', () => {
    setTimeZone('Asia/Singapore');
    expect(getNightDate(new Date('2027-06-10T19:00+08:00'))).toBe('2027-06-10');
    setTimeZone('America/Los_Angeles');
    expect(getNightDate(new Date('2027-06-10T23:00-07:00'))).toBe('2027-06-10');
  });
});

describe('getInstantOnNight', () => {
  it.each([
    ['2027-03-27', '21:00', '2027-03-27T21:00Z'],
    ['2027-03-28', '21:00', '2027-03-28T20:00Z'],
    ['2027-01-10', '05:59', '2027-01-11T05:59Z'],
    ['2027-01-10', '06:00', '2027-01-10T06:00Z'],
  ])('maps night %s at %s to %s', (nightDate, time, expected) => {
    expect(getInstantOnNight(nightDate, time)).toEqual(new Date(expected));
  });

  it('moves a time that daylight saving skips to the next hour', () => {
    expect(getInstantOnNight('2027-03-27', '01:30')).toEqual(new Date('2027-03-28T02:30+01:00'));
  });
});

describe.each([
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('in %s', (timeZone) => {
  const yearDates = listDates('2027-01-01', 365);
  beforeEach(() => setTimeZone(timeZone));

  it('changes the night date exactly at the next rollover', () => {
    for (const date of yearDates) {
      const rollover = getNextRollover(getInstantOnNight(date, '00:30'));
      expect(getNightDate(new Date(rollover.getTime() - 1))).toBe(date);
      expect(getNightDate(rollover)).toBe(addDays(date, 1));
    }
  });

  it('gives the following rollover at the instant of a rollover', () => {
    expect(getNextRollover(new Date('2027-06-10T06:00'))).toEqual(new Date('2027-06-11T06:00'));
  });

  it('round-trips every date through local noon', () => {
    expect(yearDates.map(toDate).map(toLocalDate)).toEqual(yearDates);
  });

  it('counts the days that were added', () => {
    assertProperty(
      fc.property(
        fc.constantFrom(...yearDates),
        fc.integer({ min: -4000, max: 4000 }),
        (date, dayCount) => {
          expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
        },
      ),
    );
  });
});

describe('listDates', () => {
  it('includes a leap day', () => {
    expect(listDates('2028-02-28', 3)).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  });
});

describe('isLocalDate', () => {
  it.each(['2027-01-31', '2028-02-29', '2000-02-29'])('accepts %s', (text) => {
    expect(isLocalDate(text)).toBe(true);
  });

  it.each([
    '',
    '2027-02-29',
    '2100-02-29',
    '2027-04-31',
    '2027-13-01',
    '2027-01-00',
    '2027-1-1',
    '2027-06-10T00:00',
    '2027-06-10\n',
  ])('rejects %j', (text) => {
    expect(isLocalDate(text)).toBe(false);
  });
});
