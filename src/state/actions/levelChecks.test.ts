import { selectLevelChecks, selectTanState } from '..';
import { createOnboardedStore, logNights, type TestStore } from '../../../test/createTestStore';

const CHECK = { date: '2027-06-13', level: 1, isExternal: false };

let store: TestStore;

beforeEach(async () => {
  store = await createOnboardedStore();
  await logNights(store, [8, 1, 2]);
});

it('keeps one check for a date, which sets the level', async () => {
  await store.actions.saveLevelCheck(CHECK);
  await store.actions.saveLevelCheck({ ...CHECK, level: 3.5 });

  expect(store.select(selectLevelChecks)).toHaveLength(1);
  expect(store.select(selectTanState).level).toBe(3.5);
});

it('restores the earlier state when a check is deleted', async () => {
  const expected = store.select(selectTanState);
  await store.actions.saveLevelCheck(CHECK);

  await store.actions.deleteLevelCheck(CHECK.date);

  expect(store.select(selectTanState)).toEqual(expected);
});

it('resets the response factor and keeps the checked level', async () => {
  await store.actions.saveLevelCheck(CHECK);
  expect(store.select(selectTanState).responseFactor).toBeLessThan(1);

  await store.actions.resetResponseFactor();

  expect(store.select(selectTanState)).toMatchObject({ responseFactor: 1, level: 1 });
});

it.each([-0.5, 1.2, 5, NaN])('refuses the level %d', async (level) => {
  await expect(store.actions.saveLevelCheck({ ...CHECK, level })).rejects.toThrow('colours shown');
});
