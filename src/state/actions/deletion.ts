import { endSession } from '../account/session';
import { createDeviceState } from '../records/deviceState';
import { getNextResetAt } from '../records/merge';
import { EMPTY_RECORDS } from '../records/schemas';
import type { ActionContext } from '../store/actionContext';
import type { SyncActions } from '../sync/syncActions';

export interface DeletionActions {
  /** If the cloud is unavailable, a later sync removes the synced copies. */
  deleteAllData(): Promise<void>;
}

export function createDeletionActions(
  context: ActionContext,
  { syncRecords }: SyncActions,
): DeletionActions {
  const { services, repository, enqueueTask, transact } = context;
  return {
    async deleteAllData() {
      const wasHealthConnected = await transact((transaction) => {
        const { records, device } = transaction.state;
        transaction.replaceData({
          records: { ...EMPTY_RECORDS, resetAt: getNextResetAt(records, transaction.now) },
          healthEvents: [],
          device: {
            ...createDeviceState(device.deviceId),
            isSyncEnabled: device.isSyncEnabled,
            hasCloudAccountChanged: device.hasCloudAccountChanged,
            isCloudResetPending: true,
          },
        });
        return device.healthConnected;
      });

      // The deletion is committed, so one failing service must not stop the others.
      await Promise.allSettled([
        enqueueTask(() => repository.removeOldGenerations()),
        services.widgets.clearStorage(),
        services.reminders.cancel(),
        endSession(context),
        wasHealthConnected && services.health.disconnect(),
        syncRecords(),
      ]);
    },
  };
}
