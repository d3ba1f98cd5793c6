import type { KeyValueStorage } from '../src/services/storage';
import { Repository } from '../src/state/persistence/Repository';
import { createDeviceId } from '../src/state/records/deviceState';
import { markRestored } from '../src/state/records/merge';
import type { HealthEvent, SyncedRecords } from '../src/state/records/schemas';

/**
 * Replaces the stored records. They outlive an earlier delete-all, as an import does. A running
 * store shows them after `actions.reloadData()`.
 */
export async function writeRecords(
  storage: KeyValueStorage,
  records: SyncedRecords,
  healthEvents: HealthEvent[] = [],
): Promise<void> {
  const repository = new Repository(storage);
  const deviceId = createDeviceId(new Date(), Math.random().toString(36).slice(2));
  const { data } = await repository.loadData(deviceId);
  const restoredRecords = markRestored(records, data.records.resetAt);
  await repository.saveData(data, { ...data, records: restoredRecords, healthEvents });
}
