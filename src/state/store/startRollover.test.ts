import { selectNightDate, selectTanState, selectTonight } from '..';
import { createTestServices } from '../../../test/createTestServices';
import {
  createOnboardedStore,
  createTestStore,
  logNights,
  type TestStore,
  TONIGHT,
} from '../../../test/createTestStore';
import { startStore } from '../../../test/state/effects';
import { getDropsByDate, getRemainingDrops } from '../../../test/state/records';

beforeEach(() => {
  jest.useFakeTimers();
});

async function startStoreAt(now: string, initialLevel = 0) {
  const services = createTestServices();
  services.clock.setNow(now);
  return startStore(await createOnboardedStore({ initialLevel }, services));
}

async function resumeAndLog(store: TestStore, now: string, drops: number) {
  store.services.clock.setNow(now);
  store.services.lifecycle.emitForeground();
  await store.actions.logNight(store.select(selectNightDate), drops);
}

it.each([
  ['2027-06-11T00:30', '2027-06-10'],
  ['2027-06-11T05:59', '2027-06-10'],
  ['2027-06-11T06:00', '2027-06-11'],
])('logs at %s to the night of %s', async (now, expectedDate) => {
  const store = await startStoreAt('2027-06-09T21:00');

  await resumeAndLog(store, now, 4);

  expect(getDropsByDate(store)).toEqual({ [expectedDate]: 4 });
});

it('rolls an open screen over at 06:00', async () => {
  const store = await startStoreAt('2027-06-11T05:59:50');

  store.services.clock.advanceMilliseconds(10_000);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(store.select(selectNightDate)).toBe('2027-06-11');
});

it('starts a new night with an empty checklist on return to the foreground', async () => {
  const store = await startStoreAt('2027-06-10T23:00');
  await store.actions.togglePrep(TONIGHT, 'shave');
  await store.actions.logNight(TONIGHT, 8);

  await resumeAndLog(store, '2027-06-11T21:00', 1);

  expect(getDropsByDate(store)).toEqual({ '2027-06-10': 8, '2027-06-11': 1 });
  expect(store.select(selectTonight).prep).toEqual([]);
});

it('keeps one log through the night that the clocks go back', async () => {
  const store = await startStoreAt('2027-10-30T21:00');

  await resumeAndLog(store, '2027-10-31T00:30Z', 3);
  await resumeAndLog(store, '2027-10-31T01:30Z', 4);
  await resumeAndLog(store, '2027-10-31T05:30Z', 5);

  expect(getDropsByDate(store)).toEqual({ '2027-10-30': 5 });
});

it('keeps dates and counts through a change of time zone and back', async () => {
  const store = await startStoreAt('2027-06-08T21:00');
  await logNights(store, [3, 4, 5]);

  for (const timeZone of ['Asia/Tokyo', 'Europe/London']) {
    setTimeZone(timeZone);
    const restarted = await createTestStore(store.services);

    expect(getDropsByDate(restarted)).toEqual({
      '2027-06-08': 3,
      '2027-06-09': 4,
      '2027-06-10': 5,
    });
    expect(getRemainingDrops(restarted)).toBe(588);
  }
});

it('shows a night as logged, with no extra fade, after a flight across the date line', async () => {
  setTimeZone('Asia/Singapore');
  const store = await startStoreAt('2027-06-10T19:00', 2);
  await store.actions.logNight(TONIGHT, 4);

  setTimeZone('America/Los_Angeles');
  store.services.clock.setNow('2027-06-10T23:00');
  store.services.lifecycle.emitForeground();

  expect(store.select(selectTanState)).toMatchObject({ loggedDrops: 4, level: 2 });
});

it('stops following the clock when the store is stopped', async () => {
  const store = await createOnboardedStore();
  const stopStore = store.start();
  await store.actions.loadData();

  stopStore();
  store.services.clock.advanceDays(1);
  store.services.lifecycle.emitForeground();

  expect(store.select(selectNightDate)).toBe(TONIGHT);
  expect(jest.getTimerCount()).toBe(0);
});
