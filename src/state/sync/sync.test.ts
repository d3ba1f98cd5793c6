import {
  selectActivePlan,
  selectBottle,
  selectHabitEvents,
  selectIsOnboarded,
  selectProfile,
  selectSyncStatus,
} from '..';
import { createSampleRecords } from '../../../dev/sampleHistory';
import {
  advanceDays,
  createOnboardedStore,
  createStoreWithRecords,
  createTestStore,
  DEFAULT_ONBOARDING,
  TONIGHT,
} from '../../../test/createTestStore';
import { exportText, importText } from '../../../test/state/backup';
import {
  createPeerServices,
  createPeerStore,
  createSyncedPair,
  syncStores,
} from '../../../test/state/devices';
import { getDropsByDate, getRecords } from '../../../test/state/records';

describe('two devices', () => {
  it('removes a habit that one deleted while the other was offline', async () => {
    const [first, second] = await createSyncedPair();
    await first.actions.addHabit({ date: TONIGHT, type: 'swim' });
    await syncStores(first, second);

    await first.actions.deleteHabit(second.select(selectHabitEvents)[0]!.id);
    await syncStores(second, first);

    expect(first.select(selectHabitEvents)).toEqual([]);
    expect(second.select(selectHabitEvents)).toEqual([]);
  });

  it('keeps the later of two logs for one night', async () => {
    const [first, second] = await createSyncedPair();
    await first.actions.logNight(TONIGHT, 8);
    second.services.clock.advanceMilliseconds(1);
    await second.actions.logNight(TONIGHT, 5);

    await syncStores(second, first);

    expect(getRecords(first).nightLogs).toMatchObject([{ drops: 5 }]);
    expect(getRecords(second)).toEqual(getRecords(first));
  });

  it('uses the later of two new bottles', async () => {
    const [first, second] = await createSyncedPair();
    await first.actions.startNewBottle(300);
    advanceDays(second, 1);
    await second.actions.startNewBottle(900);

    await syncStores(first, second);

    expect(first.select(selectBottle).remainingDrops).toBe(900);
  });

  it('has no active plan after the later of two is cancelled', async () => {
    const [first, second] = await createSyncedPair();
    await first.actions.savePlan({ eventDate: '2027-06-20', targetDepth: 3 });
    await second.actions.savePlan({ eventDate: '2027-06-25', targetDepth: 4 });
    await syncStores(first, second);

    await first.actions.cancelPlan();

    expect(first.select(selectActivePlan)).toBeNull();
  });
});

describe('a new phone', () => {
  const year = createSampleRecords(365, TONIGHT);

  it('restores without onboarding', async () => {
    const oldPhone = await createStoreWithRecords(year);

    const newPhone = await createPeerStore(oldPhone);

    expect(newPhone.select(selectIsOnboarded)).toBe(true);
    expect(getRecords(newPhone)).toEqual(getRecords(oldPhone));
  });

  it('keeps a history, profile and bottle that arrive after onboarding', async () => {
    const oldPhone = await createStoreWithRecords(year);
    const expectedBottle = oldPhone.select(selectBottle);
    const newPhone = await createOnboardedStore({ targetDepth: 1 }, createPeerServices(oldPhone));

    await syncStores(newPhone, oldPhone);

    for (const phone of [oldPhone, newPhone]) {
      expect(phone.select(selectProfile)).toEqual(year.profile);
      expect(phone.select(selectBottle)).toEqual(expectedBottle);
      expect(getRecords(phone).nightLogs).toEqual(year.nightLogs);
    }
  });

  it('keeps a profile that arrives during onboarding', async () => {
    const newPhone = await createPeerStore(await createStoreWithRecords(year));

    await newPhone.actions.completeOnboarding(DEFAULT_ONBOARDING);

    expect(newPhone.select(selectProfile)).toEqual(year.profile);
  });
});

describe('the quota', () => {
  it('holds ten years with two habits a day, written by three devices that are all replaced', async () => {
    const sample = createSampleRecords(3653, TONIGHT);
    const extraEvents = createSampleRecords(3653, TONIGHT, 2).habitEvents;
    const records = { ...sample, habitEvents: [...sample.habitEvents, ...extraEvents] };
    const reader = await createTestStore();

    for (let deviceIndex = 0; deviceIndex < 6; deviceIndex++) {
      const isOwn = (_: unknown, index: number, { length }: unknown[]) =>
        (index % 3) + (index < length / 2 ? 0 : 3) === deviceIndex;
      const ownRecords = {
        ...records,
        nightLogs: records.nightLogs.filter(isOwn),
        habitEvents: [sample.habitEvents, extraEvents].flatMap((events) => events.filter(isOwn)),
      };
      const device = await createStoreWithRecords(ownRecords, createPeerServices(reader));
      await syncStores(device);
      expect(device.select(selectSyncStatus)).toBe('on');
    }
    await syncStores(reader);

    expect(getRecords(reader).nightLogs).toHaveLength(records.nightLogs.length);
    expect(getRecords(reader).habitEvents).toHaveLength(records.habitEvents.length);
  });

  it('gains nothing from a device that only restores', async () => {
    const store = await createStoreWithRecords(createSampleRecords(90, TONIGHT));
    await syncStores(store);
    const expected = new Map(store.services.cloud.entries);

    await createPeerStore(store);

    expect(store.services.cloud.entries).toEqual(expected);
  });

  it('is freed of copies that a new phone published before the download arrived', async () => {
    const oldPhone = await createStoreWithRecords(createSampleRecords(90, TONIGHT));
    await syncStores(oldPhone);
    const expected = new Map(oldPhone.services.cloud.entries);
    oldPhone.services.clock.setNow('2100-01-01');
    const newPhone = await createTestStore(createPeerServices(oldPhone));
    await importText(newPhone, await exportText(oldPhone));
    jest.spyOn(newPhone.services.cloud, 'readEntries').mockResolvedValueOnce({});

    await syncStores(newPhone);

    expect(newPhone.services.cloud.entries).toEqual(expected);
  });
});

describe('cloud entries', () => {
  it('writes one key for one Log', async () => {
    const store = await createStoreWithRecords(createSampleRecords(90, TONIGHT));
    await syncStores(store);
    const writeEntry = jest.spyOn(store.services.cloud, 'writeEntry');

    await store.actions.logNight(TONIGHT, 4);
    await syncStores(store);

    expect(writeEntry).toHaveBeenCalledTimes(1);
  });

  it('writes a key again after the cloud dropped the write', async () => {
    const [store] = await createSyncedPair();
    await store.actions.logNight(TONIGHT, 4);
    jest.spyOn(store.services.cloud, 'writeEntry').mockResolvedValueOnce();

    expect(getDropsByDate(await createPeerStore(store))).toEqual({ [TONIGHT]: 4 });
  });

  it('leaves nothing for a restart to publish after edits to several months', async () => {
    const store = await createStoreWithRecords(createSampleRecords(90, TONIGHT));
    const peer = await createPeerStore(store);
    const [movedEvent, deletedEvent] = store.select(selectHabitEvents);
    await peer.actions.editHabit(movedEvent!.id, { date: TONIGHT, type: 'swim' });
    await store.actions.deleteHabit(deletedEvent!.id);
    await syncStores(store, peer);
    const expected = new Map(store.services.cloud.entries);

    await syncStores(await createTestStore(store.services), await createTestStore(peer.services));

    expect(getRecords(peer)).toEqual(getRecords(store));
    expect(store.services.cloud.entries).toEqual(expected);
  });

  it('does not treat an empty cloud as a deletion', async () => {
    const [store] = await createSyncedPair();
    await store.actions.logNight(TONIGHT, 4);
    await syncStores(store);

    store.services.cloud.entries.clear();

    expect(getDropsByDate(await createPeerStore(store))).toEqual({ [TONIGHT]: 4 });
  });

  it.each([
    ['v1.other.2027-06', '[[[10,"id",13,0,"",0,1000]],[],[],[],[]]'],
    ['v1.other.2027-06', '[[[10,'],
    ['v2.other.2027-06', '{}'],
    ['resetAt', '"soon"'],
  ])('skips and keeps the undecodable entry %s = %s', async (key, text) => {
    const store = await createOnboardedStore();
    const expected = getRecords(store);
    store.services.cloud.entries.set(key, text);

    await syncStores(store);

    expect(getRecords(store)).toEqual(expected);
    expect(store.select(selectSyncStatus)).toBe('on');
    expect(store.services.cloud.entries.get(key)).toBe(text);
  });
});
