import { type Backup, parseBackup, serializeBackup } from './backupFormat';
import { serializeNightsCsv } from './serializeNightsCsv';
import type { LocalDate } from '../../engine';
import { UserError } from '../errors';
import { assertInput } from '../inputRules';
import { markRestored, mergeRecords } from '../records/merge';
import { isLive, type Profile, type SyncedRecords } from '../records/schemas';
import { selectNightLogs } from '../selectors/history';
import { shareFile } from '../shareFile';
import type { ActionContext } from '../store/actionContext';
import type { Transaction } from '../store/Transaction';

const MAX_BACKUP_MEGABYTES = 20;

export interface BackupPreview {
  nightCount: number;
  firstNightDate: LocalDate | null;
  lastNightDate: LocalDate | null;
  habitCount: number;
  checkCount: number;
  bottleCount: number;
  planCount: number;
}

export interface PickedBackup extends Backup {
  fileName: string;
  preview: BackupPreview;
}

export interface BackupActions {
  exportBackup(): Promise<void>;
  exportNightsCsv(): Promise<void>;
  /** Validates the file that the user picks, and changes nothing. `null` if they cancel. */
  pickBackup(): Promise<PickedBackup | null>;
  /** Merges all of `backup` or none of it. */
  importBackup(backup: Backup): Promise<void>;
}

function createPreview(records: SyncedRecords): BackupPreview {
  const nightDates = records.nightLogs
    .filter(isLive)
    .map((log) => log.nightDate)
    .sort();
  return {
    nightCount: nightDates.length,
    firstNightDate: nightDates[0] ?? null,
    lastNightDate: nightDates.at(-1) ?? null,
    habitCount: records.habitEvents.filter(isLive).length,
    checkCount: records.levelChecks.filter(isLive).length,
    bottleCount: records.bottles.filter(isLive).length,
    planCount: records.plans.filter(isLive).length,
  };
}

/** The profile of an earlier onboarding wins a merge, even over settings that were changed later. */
function restoreLaterSettings(transaction: Transaction, localProfile: Profile): void {
  const { targetDepth, capacityDefault, reminderTime, createdAt, updatedAt } = localProfile;
  if (updatedAt > createdAt && updatedAt > transaction.requireProfile().updatedAt) {
    transaction.updateProfile({ targetDepth, capacityDefault, reminderTime });
  }
}

function throwOpenError(cause: unknown): never {
  throw new UserError('That file couldn’t be opened. Please try again.', { cause });
}

export function createBackupActions({ services, state, transact }: ActionContext): BackupActions {
  return {
    exportBackup: () =>
      shareFile(services.files, () => {
        const { records, nightDate } = state.getState();
        return {
          name: `tawny-backup-${nightDate}.json`,
          mimeType: 'application/json',
          text: serializeBackup({ exportedAt: services.clock.getNow().getTime(), records }),
        };
      }),

    exportNightsCsv: () =>
      shareFile(services.files, () => ({
        name: `tawny-nights-${state.getState().nightDate}.csv`,
        mimeType: 'text/csv',
        text: serializeNightsCsv(selectNightLogs(state.getState())),
      })),

    async pickBackup() {
      const file = await services.files.pickFile().catch(throwOpenError);
      if (!file) return null;
      assertInput(
        file.byteCount <= MAX_BACKUP_MEGABYTES * 1_000_000,
        `That file is over ${MAX_BACKUP_MEGABYTES} MB, too large to be a Tawny backup.`,
      );
      const backup = parseBackup(await file.readText().catch(throwOpenError));
      return { ...backup, fileName: file.name, preview: createPreview(backup.records) };
    },

    importBackup: (backup) =>
      transact((transaction) => {
        const { records } = transaction.state;
        const importedRecords = markRestored(backup.records, records.resetAt);
        transaction.replaceData({ records: mergeRecords(records, importedRecords) });
        if (records.profile) restoreLaterSettings(transaction, records.profile);
        transaction.updateDevice({ recordsRetainedAt: transaction.now });
      }),
  };
}
