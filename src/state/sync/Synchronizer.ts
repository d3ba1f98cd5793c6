import { type CloudEntry, decodeCloudEntry } from './cloudFormat';
import { computeCloudChanges } from './computeCloudChanges';
import { narrowScope, type SyncScope } from './syncScope';
import { markRestored, mergeRecords } from '../records/merge';
import type { ActionContext } from '../store/actionContext';
import type { AppState, CloudFailure } from '../store/appState';
import { createTaskQueue } from '../store/createTaskQueue';
import type { Transaction } from '../store/Transaction';

function canUseCloud({ status, device }: AppState): boolean {
  const hasWork = device.isSyncEnabled || device.isCloudResetPending;
  return status === 'ready' && hasWork && !device.hasCloudAccountChanged;
}

/** Returns false, and merges nothing, if sync is off or paused. */
function mergeScope(transaction: Transaction, scope: SyncScope): boolean {
  const { records, device } = transaction.state;
  if (!canUseCloud(transaction.state) || !device.isSyncEnabled) return false;

  const sources = scope.entries.flatMap((entry) => entry.records ?? []);
  // After a local edit the cloud has nothing new, which the scope's records are enough to show.
  const isNarrowed = scope.records !== records;
  if (isNarrowed && mergeRecords(scope.records, ...sources) === scope.records) return true;

  const resetAt = Math.max(records.resetAt, ...sources.map((source) => source.resetAt));
  const isResetReceived = resetAt > records.resetAt;
  const areRecordsRetained = isResetReceived && device.recordsRetainedAt >= resetAt;
  const localRecords = areRecordsRetained ? markRestored(records, resetAt) : records;
  const merged = mergeRecords(localRecords, ...sources);
  if (merged !== records) transaction.replaceData({ records: merged });
  if (isResetReceived && merged.profile?.id !== records.profile?.id) {
    transaction.updateDevice({ prepDraft: null, planRebuild: null });
  }
  return true;
}

/** Merges the cloud into the store, then publishes what the cloud lacks. */
export class Synchronizer {
  private readonly context: ActionContext;
  private readonly enqueueTask = createTaskQueue();
  /** The entries last read or written, by key, so that only changed entries are decoded. */
  private decodedEntries = new Map<string, CloudEntry>();
  /** The records and entries after the last complete sync. `null` if that ran with sync off. */
  private reconciled: { deviceId: string; scope: SyncScope } | null = null;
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
        const isMerged = await this.context.transact((transaction) =>
          mergeScope(transaction, this.getScope(transaction.state, entries)),
        );
        await this.publishChanges(entries, isMerged);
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

  private getScope({ records, device }: AppState, entries: readonly CloudEntry[]): SyncScope {
    const { reconciled } = this;
    const isComparable = reconciled?.deviceId === device.deviceId && !device.isCloudResetPending;
    return narrowScope({ records, entries }, isComparable ? reconciled.scope : null);
  }

  private async publishChanges(entries: readonly CloudEntry[], isMerged: boolean): Promise<void> {
    const { state, transact } = this.context;
    const { records, device } = state.getState();
    if (!canUseCloud(state.getState())) return;

    const scope = this.getScope(state.getState(), entries);
    for (const [key, text] of computeCloudChanges(scope.records, device, scope.entries)) {
      // The user can turn sync off, or change account, between two writes.
      const current = state.getState();
      if (!canUseCloud(current) || current.device.isSyncEnabled !== device.isSyncEnabled) return;
      await this.applyChange(key, text);
    }
    const publishedScope = { records, entries: Array.from(this.decodedEntries.values()) };
    this.reconciled =
      isMerged && device.isSyncEnabled
        ? { deviceId: device.deviceId, scope: publishedScope }
        : null;

    await transact((transaction) => {
      const isResetPublished = transaction.state.records.resetAt === records.resetAt;
      if (isResetPublished) transaction.updateDevice({ isCloudResetPending: false });
    });
  }

  /** Caches the change too, so that the next read differs if the cloud dropped it. */
  private async applyChange(key: string, text: string | null): Promise<void> {
    const { cloud } = this.context.services;
    if (text === null) {
      await cloud.removeEntry(key);
      this.decodedEntries.delete(key);
    } else {
      await cloud.writeEntry(key, text);
      this.decodedEntries.set(key, decodeCloudEntry(key, text));
    }
  }

  private setFailure(cloudFailure: CloudFailure | null): void {
    const { state } = this.context;
    if (state.getState().cloudFailure !== cloudFailure) state.setState({ cloudFailure });
  }
}
