import { Synchronizer } from './Synchronizer';
import type { CloudChangeReason } from '../../services/cloud/types';
import type { Unsubscribe } from '../../services/unsubscribe';
import { throwSaveError } from '../errors';
import type { ActionContext } from '../store/actionContext';
import type { AppState } from '../store/appState';
import { reportEffectError, startEffectTask } from '../store/startEffectTask';
import type { Transaction } from '../store/Transaction';

/** Under `accountChanged`, sync is paused until `setSyncEnabled` gives the user's answer. */
export type SyncStatus = 'on' | 'off' | 'unavailable' | 'full' | 'accountChanged';

export interface SyncActions {
  /** Enabling also accepts a changed cloud account, and merges the records into it. */
  setSyncEnabled(isSyncEnabled: boolean): Promise<void>;
  /** Syncs now. It never rejects: `selectSyncStatus` reports a failure. */
  syncRecords(): Promise<void>;
  handleCloudChange(reason: CloudChangeReason): Promise<void>;
}

export function selectSyncStatus({ device, cloudFailure }: AppState): SyncStatus {
  if (!device.isSyncEnabled) return 'off';
  if (device.hasCloudAccountChanged) return 'accountChanged';
  return cloudFailure ?? 'on';
}

function enableSync(transaction: Transaction): void {
  const { records, device } = transaction.state;
  if (device.isSyncEnabled && !device.hasCloudAccountChanged) return;
  transaction.updateDevice({ isSyncEnabled: true, recordsRetainedAt: transaction.now });

  if (device.hasCloudAccountChanged) {
    // A delete-all made in one account must not remove the records of the other.
    transaction.replaceData({ records: { ...records, resetAt: 0 } });
    transaction.updateDevice({ hasCloudAccountChanged: false, isCloudResetPending: false });
  }
}

export function createSyncActions(context: ActionContext): SyncActions {
  const { services, state, transact } = context;
  const synchronizer = new Synchronizer(context);

  async function setSyncEnabled(isSyncEnabled: boolean): Promise<void> {
    if (isSyncEnabled && state.getState().device.hasCloudAccountChanged) {
      await services.cloud.acceptAccount?.().catch(throwSaveError);
    }
    await transact((transaction) => {
      if (isSyncEnabled) enableSync(transaction);
      else transaction.updateDevice({ isSyncEnabled });
    });
  }

  async function pauseAndConfirmAccount(): Promise<void> {
    // The system's event and a rejected read can report one change at the same time.
    const shouldAsk = await transact((transaction) => {
      const { hasCloudAccountChanged, isSyncEnabled } = transaction.state.device;
      transaction.updateDevice({ hasCloudAccountChanged: true });
      return isSyncEnabled && !hasCloudAccountChanged;
    });
    if (!shouldAsk) return;

    const isConfirmed = await services.dialog.requestConfirmation({
      title: 'Your iCloud account has changed',
      message: 'Sync is paused. Carry on, and your tan log is merged with any in this account.',
      confirmLabel: 'Sync with this account',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await setSyncEnabled(true);
  }

  return {
    setSyncEnabled,
    syncRecords: () => synchronizer.syncRecords(),
    async handleCloudChange(reason) {
      if (reason === 'quotaExceeded') synchronizer.reportQuotaExceeded();
      else if (reason === 'accountChange') await pauseAndConfirmAccount();
      else await synchronizer.syncRecords();
    },
  };
}

export function startSyncEffect(context: ActionContext, actions: SyncActions): Unsubscribe {
  const task = startEffectTask(
    context,
    ({ records, device }) => [records, device.isSyncEnabled, device.hasCloudAccountChanged],
    actions.syncRecords,
  );
  const unsubscribe = context.services.cloud.addChangeListener((reason) => {
    actions.handleCloudChange(reason).catch(reportEffectError);
  });
  return () => {
    task.stop();
    unsubscribe();
  };
}
