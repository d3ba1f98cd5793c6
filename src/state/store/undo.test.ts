import { selectLevelChecks } from '..';
import { createOnboardedStore, TONIGHT } from '../../../test/createTestStore';
import { exportText, importText } from '../../../test/state/backup';
import { createSyncedPair, syncStores } from '../../../test/state/devices';
import { getDropsByDate } from '../../../test/state/records';

it.each([
  ['a new log', []],
  ['a correction', [6]],
])('keeps another device’s later count on the Undo of %s', async (_, earlierDropCounts) => {
  const [first, second] = await createSyncedPair();
  for (const drops of earlierDropCounts) await first.actions.logNight(TONIGHT, drops);
  await syncStores(first, second);
  const undo = await first.actions.logNight(TONIGHT, 8);
  second.services.clock.advanceMilliseconds(1000);
  await second.actions.logNight(TONIGHT, 3);
  await syncStores(second, first);

  await undo!();

  expect(getDropsByDate(first)).toEqual({ [TONIGHT]: 3 });
});

it('keeps a check that replaced the undone one', async () => {
  const { actions, select } = await createOnboardedStore();
  const undo = await actions.saveLevelCheck({ date: TONIGHT, level: 1, isExternal: false });
  await actions.saveLevelCheck({ date: TONIGHT, level: 2, isExternal: false });

  await undo!();

  expect(select(selectLevelChecks)).toMatchObject([{ level: 2 }]);
});

it('keeps a log that was imported after a delete-all', async () => {
  const store = await createOnboardedStore();
  const undo = await store.actions.logNight(TONIGHT, 8);
  const backupText = await exportText(store);
  await store.actions.deleteAllData();
  await importText(store, backupText);

  await undo!();

  expect(getDropsByDate(store)).toEqual({ [TONIGHT]: 8 });
});

it('undoes two edits of one record in reverse order', async () => {
  const store = await createOnboardedStore();
  const undoLog = await store.actions.logNight(TONIGHT, 8);
  const undoCorrection = await store.actions.logNight(TONIGHT, 3);

  await undoCorrection!();
  await undoLog!();

  expect(getDropsByDate(store)).toEqual({});
});
