import * as fc from 'fast-check';

import { SaveError, selectProfile, UserError } from '..';
import { createSampleRecords } from '../../../dev/sampleHistory';
import {
  advanceDays,
  createOnboardedStore,
  createStoreWithRecords,
  createTestStore,
  DEFAULT_ONBOARDING,
  logNights,
  type TestStore,
  TONIGHT,
} from '../../../test/createTestStore';
import { editArbitrary, runStep, SEED } from '../../../test/state/arbitraries';
import { exportText, importText } from '../../../test/state/backup';
import { createPeerServices, createPeerStore, syncStores } from '../../../test/state/devices';
import { runEffects, startStore } from '../../../test/state/effects';
import { getDropsByDate, getRecords, getRemainingDrops } from '../../../test/state/records';

let source: TestStore;
let backupText: string;

beforeEach(async () => {
  source = await createOnboardedStore();
  await logNights(source, Array(14).fill(6));
  await source.actions.adjustRemaining(496);
  await source.actions.savePlan({ eventDate: '2027-07-10', targetDepth: 3 });
  await source.actions.setReminderTime('21:00');
  backupText = await exportText(source);
});

afterEach(() => jest.useRealTimers());

describe('importBackup', () => {
  it('reproduces any exported records', async () => {
    const property = fc.asyncProperty(
      fc.array(editArbitrary, { maxLength: 40, size: 'max' }),
      async (steps) => {
        const exporter = await createOnboardedStore();
        for (const step of steps) await runStep(step, exporter);
        const importer = await createTestStore();

        await importText(importer, await exportText(exporter));

        expect(getRecords(await createTestStore(importer.services))).toEqual(getRecords(exporter));
      },
    );
    await fc.assert(property, { seed: SEED });
  });

  it('adds nothing the second time', async () => {
    const store = await createTestStore(createPeerServices(source));

    await importText(store, backupText);
    await importText(store, backupText);

    expect(getRecords(store)).toMatchObject({
      profile: { reminderTime: '21:00' },
      nightLogs: Array(14).fill({ drops: 6 }),
      bottles: [{ adjustmentDrops: -20 }],
      plans: [{ status: 'active' }],
    });
    expect(getRemainingDrops(store)).toBe(496);
  });

  it('schedules the backup’s reminder', async () => {
    jest.useFakeTimers();
    const store = await startStore(await createTestStore(createPeerServices(source)));

    await importText(store, backupText);
    await runEffects();

    expect(store.services.reminders.scheduled?.time).toBe('21:00');
  });

  it('keeps edits and deletions made since the export', async () => {
    await source.actions.logNight('2027-06-11', 2);
    await source.actions.deleteNight('2027-06-12');
    const expected = getRecords(source);

    await importText(source, backupText);

    expect(getRecords(source)).toEqual(expected);
  });

  describe('onto a phone that was onboarded later', () => {
    let store: TestStore;

    beforeEach(async () => {
      store = await createOnboardedStore({ targetDepth: 1 }, createPeerServices(source));
      await logNights(store, [4]);
    });

    it('takes the backup’s settings if none was changed on the phone', async () => {
      await importText(store, backupText);

      expect(store.select(selectProfile)).toEqual(source.select(selectProfile));
    });

    it('keeps settings that were changed after those of the backup', async () => {
      await store.actions.setReminderTime('22:30');

      await importText(store, backupText);

      expect(store.select(selectProfile)).toMatchObject({
        startDate: TONIGHT,
        targetDepth: 1,
        reminderTime: '22:30',
      });
    });

    it('keeps a bottle that was adjusted on the phone', async () => {
      await store.actions.adjustRemaining(250);

      await importText(store, backupText);

      expect(getRemainingDrops(store)).toBe(250);
    });
  });

  it('restores a backup made before a delete-all, on every device', async () => {
    const peer = await createPeerStore(source);
    await source.actions.deleteAllData();
    await source.actions.completeOnboarding(DEFAULT_ONBOARDING);
    await syncStores(source, peer);

    await importText(source, backupText);
    await syncStores(source, peer);

    for (const store of [source, peer]) {
      expect(store.select(selectProfile).reminderTime).toBe('21:00');
      expect(getRemainingDrops(store)).toBe(496);
    }
  });

  it('outlives an earlier delete-all that reaches the device afterwards', async () => {
    const expected = getDropsByDate(source);
    await source.actions.deleteAllData();
    advanceDays(source, 1);
    const store = await createTestStore(createPeerServices(source));

    await importText(store, backupText);
    await syncStores(store);

    expect(getDropsByDate(store)).toEqual(expected);
  });

  it('does not carry a delete-all to another phone', async () => {
    const exporter = await createOnboardedStore();
    advanceDays(exporter, 30);
    await exporter.actions.deleteAllData();
    const expected = getRecords(source);

    await importText(source, await exportText(exporter));

    expect(getRecords(source)).toEqual(expected);
  });

  it('imports nothing when a write fails part of the way', async () => {
    const yearText = await exportText(
      await createStoreWithRecords(createSampleRecords(365, TONIGHT)),
    );
    const expected = getRecords(source);
    source.services.storage.remainingWriteCount = 10;

    await expect(importText(source, yearText)).rejects.toThrow(SaveError);

    expect(getRecords(await createTestStore(source.services))).toEqual(expected);
  });
});

describe('pickBackup', () => {
  it('resolves to null when the picker is cancelled', async () => {
    expect(await source.actions.pickBackup()).toBeNull();
  });

  it('previews the live records', async () => {
    await source.actions.deleteNight(TONIGHT);
    source.services.files.setPickedText(await exportText(source));

    expect((await source.actions.pickBackup())?.preview).toEqual({
      nightCount: 13,
      firstNightDate: '2027-06-11',
      lastNightDate: '2027-06-23',
      habitCount: 0,
      checkCount: 0,
      bottleCount: 1,
      planCount: 1,
    });
  });

  it('refuses a backup with one invalid night, and changes nothing', async () => {
    const backup = JSON.parse(backupText);
    backup.nightLogs[2].drops = 13;
    const store = await createOnboardedStore();
    const expected = getRecords(store);

    await expect(importText(store, JSON.stringify(backup))).rejects.toThrow(
      'The night of 12 June 2027 has 13 drops',
    );
    expect(getRecords(store)).toEqual(expected);
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const readText = jest.fn();
    source.services.files.pickedFile = { name: 'video.mov', byteCount: 21_000_000, readText };

    await expect(source.actions.pickBackup()).rejects.toThrow('over 20 MB');
    expect(readText).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be read', async () => {
    const readText = jest.fn().mockRejectedValue(new Error('EIO'));
    source.services.files.pickedFile = { name: 'backup.json', byteCount: 1, readText };

    await expect(source.actions.pickBackup()).rejects.toThrow(UserError);
  });
});

describe('export', () => {
  it('writes the live nights as CSV, oldest first', async () => {
    const { actions, services } = await createOnboardedStore();
    await actions.togglePrep(TONIGHT, 'washHands');
    await actions.togglePrep(TONIGHT, 'shave');
    await actions.logNight(TONIGHT, 8);
    await actions.backfillNight({ nightDate: '2027-06-08', drops: 0, habitTypes: [] });
    await actions.logNight('2027-06-09', 3);
    await actions.deleteNight('2027-06-09');

    await actions.exportNightsCsv();

    expect(services.files.sharedFiles).toEqual([
      {
        name: 'tawny-nights-2027-06-10.csv',
        mimeType: 'text/csv',
        text: 'night,drops,source,prep\r\n2027-06-08,0,backfill,\r\n2027-06-10,8,app,shave washHands\r\n',
      },
    ]);
  });

  it('reports a share sheet that fails', async () => {
    jest.spyOn(source.services.files, 'shareFile').mockRejectedValue(new Error('ENOSPC'));

    await expect(source.actions.exportBackup()).rejects.toThrow(UserError);
  });
});
