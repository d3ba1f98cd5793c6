import { type CloudEntry, decodeCloudEntry } from './cloudFormat';
import { computeCloudChanges } from './computeCloudChanges';
import { markRestored, mergeRecords } from '../records/merge';
import type { ActionContext } from '../store/actionContext';
import type { AppState, CloudFailure } from '../store/appState';
import { createTaskQueue } from '../store/createTaskQueue';
import type { Transaction } from '../store/Transaction';

function canUseCloud({ status, device }: AppState): boolean {
  const hasWork = device.isSyncEnabled || device.isCloudResetPending;
  return status === 'ready' && hasWork && !device.hasCloudAccountChanged;
}

function mergeEntries(transaction: Transaction, entries: readonly CloudEntry[]): void {
  const { records, device } = transaction.state;
  if (!canUseCloud(transaction.state) || !device.isSyncEnabled) return;

  const sources = entries.flatMap((entry) => entry.records ?? []);
  const resetAt = Math.max(records.resetAt, ...sources.map((source) => source.resetAt));
  const isResetReceived = resetAt > records.resetAt;
  const areRecordsRetained = isResetReceived && device.recordsRetainedAt >= resetAt;
  const localRecords = areRecordsRetained ? markRestored(records, resetAt) : records;
  const merged = mergeRecords(localRecords, ...sources);
  if (merged !== records) transaction.replaceData({ records: merged });
  if (isResetReceived && merged.profile?.id !== records.profile?.id) {
    transaction.updateDevice({ prepDraft: null, planRebuild: null });
  }
}

/** Merges the cloud into the store, then publishes what the cloud lacks. */
export class Synchronizer {
  private readonly context: ActionContext;
  private readonly enqueueTask = createTaskQueue();
  /** The previous read by key, so that only changed entries are decoded. */
  private decodedEntries = new Map<string, CloudEntry>();
  private isQuotaExceeded = false;

  constructor(context: ActionContext) {
    this.context = context;
  }

  /** Never rejects: a failure sets `cloudFailure`. */
  syncRecords(): Promise<void> {
    return this.enqueueTask(async () => {
      if (!canUseCloud(this.context.state.getState())) return;
      this.isQuotaExceeded = false;
      try {
        const entries = await this.readEntries();
        await this.context.transact((transaction) => mergeEntries(transaction, entries));
        await this.publishChanges(entries);
        this.setFailure(this.isQuotaExceeded ? 'full' : null);
      } catch {
        this.setFailure(this.isQuotaExceeded ? 'full' : 'unavailable');
      }
    });
  }

  reportQuotaExceeded(): void {
    this.isQuotaExceeded = true;
    this.setFailure('full');
  }

  private async readEntries(): Promise<CloudEntry[]> {
    const texts = await this.context.services.cloud.readEntries();
    const entries = Object.entries(texts).map(([key, text]) => {
      const decodedEntry = this.decodedEntries.get(key);
      return decodedEntry?.text === text ? decodedEntry : decodeCloudEntry(key, text);
    });
    this.decodedEntries = new Map(entries.map((entry) => [entry.key, entry]));
    return entries;
  }

  private async publishChanges(entries: readonly CloudEntry[]): Promise<void> {
    const { services, state, transact } = this.context;
    const { records, device } = state.getState();
    for (const [key, text] of computeCloudChanges(records, device, entries)) {
      // The user can turn sync off, or change account, between two writes.
      const current = state.getState();
      if (!canUseCloud(current) || current.device.isSyncEnabled !== device.isSyncEnabled) return;
      if (text === null) await services.cloud.removeEntry(key);
      else await services.cloud.writeEntry(key, text);
    }

    await transact((transaction) => {
      const isResetPublished = transaction.state.records.resetAt === records.resetAt;
      if (isResetPublished) transaction.updateDevice({ isCloudResetPending: false });
    });
  }

  private setFailure(cloudFailure: CloudFailure | null): void {
    const { state } = this.context;
    if (state.getState().cloudFailure !== cloudFailure) state.setState({ cloudFailure });
  }
}
