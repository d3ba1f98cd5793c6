import * as v from 'valibot';

import { MAX_DROPS } from '../../engine';
import { formatDate } from '../../format';
import { UserError } from '../errors';
import { assertInput } from '../inputRules';
import {
  InstantSchema,
  LocalDateSchema,
  type SyncedRecords,
  SyncedRecordsSchema,
} from '../records/schemas';

const FORMAT = 'tawny-backup';
const VERSION = 1;

const HeaderSchema = v.object({
  format: v.literal(FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

// A backup has no resetAt: importing one must never delete what the phone holds.
const BackupSchema = v.object({
  exportedAt: InstantSchema,
  ...v.omit(SyncedRecordsSchema, ['resetAt']).entries,
});

/** How a message names an invalid record: its noun, and the field that holds its date. */
const RECORD_LABELS: Record<string, { noun: string; dateField: string }> = {
  nightLogs: { noun: 'night', dateField: 'nightDate' },
  habitEvents: { noun: 'habit', dateField: 'date' },
  bottles: { noun: 'bottle', dateField: 'startNightDate' },
  plans: { noun: 'plan', dateField: 'eventDate' },
  levelChecks: { noun: 'mirror check', dateField: 'date' },
};

export interface Backup {
  exportedAt: number;
  records: SyncedRecords;
}

export function serializeBackup({ exportedAt, records }: Backup): string {
  const { resetAt, ...exportedRecords } = records;
  return JSON.stringify({ format: FORMAT, version: VERSION, exportedAt, ...exportedRecords });
}

function describeIssue({ path }: v.BaseIssue<unknown>): string {
  const [collectionItem, recordItem, fieldItem] = path ?? [];
  const label = RECORD_LABELS[String(collectionItem?.key)];
  if (!label) return 'This backup’s settings are missing or damaged.';
  if (!recordItem) return `This backup’s ${label.noun}s are missing or damaged.`;

  const dateResult = v.safeParse(
    v.object({ [label.dateField]: LocalDateSchema }),
    recordItem.value,
  );
  const date = dateResult.success ? dateResult.output[label.dateField] : undefined;
  if (!date) {
    return `The date of ${label.noun} ${Number(recordItem.key) + 1} in this backup is damaged.`;
  }

  const subject = `The ${label.noun} of ${formatDate(date, 'withYear')}`;
  if (fieldItem?.key === 'drops' && typeof fieldItem.value === 'number') {
    return `${subject} has ${fieldItem.value} drops, not a whole number from 0 to ${MAX_DROPS}.`;
  }
  return `${subject} is damaged in this backup.`;
}

function parseJson(text: string): unknown {
  try {
    // trimStart also removes a byte-order mark.
    return JSON.parse(text.trimStart());
  } catch {
    assertInput(!text.includes(FORMAT), 'This backup is incomplete or damaged. Try another copy.');
    return null;
  }
}

/** Throws a `UserError` that names the cause unless all of `text` is a valid backup. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  assertInput(
    v.is(HeaderSchema, json),
    'That file isn’t a Tawny backup. Choose the .json file that Tawny exported.',
  );
  assertInput(
    json.version <= VERSION,
    'This backup is from a newer version of Tawny. Update the app, then try again.',
  );

  const result = v.safeParse(BackupSchema, json, { abortEarly: true });
  if (!result.success) {
    throw new UserError(`${describeIssue(result.issues[0])} Nothing was imported.`);
  }
  const { exportedAt, ...records } = result.output;
  return { exportedAt, records: { ...records, resetAt: 0 } };
}
