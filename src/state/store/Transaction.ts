import * as v from 'valibot';

import type { AppState } from './appState';
import { UserError } from '../errors';
import type { Collection, StoredData } from '../records/collections';
import { type DeviceState, DeviceStateSchema } from '../records/deviceState';
import { isDeepEqual } from '../records/isDeepEqual';
import { isLive, type Profile, ProfileSchema, type Revision } from '../records/schemas';

export interface RecordChange {
  collection: Collection;
  previous: Revision | undefined;
  next: Revision;
}

type Fields<T> = Omit<T, keyof Revision>;

/** Undo ignores revision times, and prep ticks, which outlive their log in `prepDraft`. */
const UNDO_IGNORED_FIELDS = ['updatedAt', 'restoredAt', 'prep'];

/** Returns the fields of `record` that have another value in `other`. */
function pickDifferentFields(record: Revision, other: Revision): Record<string, unknown> {
  const otherValues = new Map(Object.entries(other));
  return Object.fromEntries(
    Object.entries(record).filter(
      ([field, value]) =>
        !UNDO_IGNORED_FIELDS.includes(field) && !isDeepEqual(value, otherValues.get(field)),
    ),
  );
}

/**
 * A draft of the next state. It stamps `updatedAt`, and validates what it is given, so that it
 * never produces data that the next launch would refuse to read.
 */
export class Transaction {
  /** The state with the edits so far. Selectors accept it. */
  state: AppState;
  /** Milliseconds since the Unix epoch. */
  readonly now: number;
  readonly recordChanges: RecordChange[] = [];

  constructor(state: AppState, now: number) {
    this.state = state;
    this.now = now;
  }

  /** Returns an `updatedAt` that supersedes `previous`, even if the clock went back. */
  getTimestamp(previous?: { updatedAt: number }): number {
    return Math.max(this.now, this.state.records.resetAt, (previous?.updatedAt ?? 0) + 1);
  }

  /** Finds the record with `key`, which can be a tombstone. */
  findRevision<T extends Revision>(collection: Collection<T>, key: string): T | undefined {
    return collection.getRecords(this.state).find((record) => collection.getKey(record) === key);
  }

  findRecord<T extends Revision>(collection: Collection<T>, key: string): T | undefined {
    const record = this.findRevision(collection, key);
    return record && isLive(record) ? record : undefined;
  }

  /** Creates or replaces a record. Fields equal to the stored ones change nothing. */
  putRecord<T extends Revision>(
    collection: Collection<T>,
    fields: NoInfer<Fields<T>>,
    updatedAt?: number,
  ): void {
    const previous = this.findRevision(collection, collection.getKey(fields));
    const next = { ...previous, ...fields, deletedAt: null };
    if (isDeepEqual(next, previous)) return;
    this.storeRevision(collection, previous, {
      ...next,
      updatedAt: updatedAt ?? this.getTimestamp(previous),
    });
  }

  /** Replaces the record with a tombstone. */
  deleteRecord<T extends Revision>(collection: Collection<T>, key: string): void {
    const previous = this.findRecord(collection, key);
    if (!previous) return;
    const deletedAt = this.getTimestamp(previous);
    this.storeRevision(collection, previous, { ...previous, updatedAt: deletedAt, deletedAt });
  }

  /**
   * Reverts the fields that `change` set, and keeps later edits to other fields. It changes nothing
   * if a later edit, on any device, set one of the same fields.
   */
  revertChange({ collection, previous, next }: RecordChange): void {
    const key = collection.getKey(next);
    const current = this.findRevision(collection, key);
    // A later deletion or re-creation stands.
    if (!current || isLive(current) !== isLive(next)) return;

    const laterFields = Object.keys(pickDifferentFields(current, next));
    if (!previous || !isLive(previous)) {
      if (laterFields.length === 0) this.deleteRecord(collection, key);
      return;
    }
    const revertedFields = pickDifferentFields(previous, next);
    if (laterFields.some((field) => field in revertedFields)) return;
    this.putRecord(collection, { ...current, ...revertedFields });
  }

  requireProfile(): Profile {
    const { profile } = this.state.records;
    if (!profile) throw new UserError('Finish setting up Tawny first.');
    return profile;
  }

  updateProfile(fields: Partial<Fields<Profile>>): void {
    const previous = this.requireProfile();
    const next = { ...previous, ...fields };
    if (isDeepEqual(next, previous)) return;
    this.putProfile({ ...next, updatedAt: this.getTimestamp(previous) });
  }

  putProfile(profile: Profile): void {
    this.replaceData({
      records: { ...this.state.records, profile: v.parse(ProfileSchema, profile) },
    });
  }

  updateDevice(fields: Partial<DeviceState>): void {
    const device = { ...this.state.device, ...fields };
    v.assert(DeviceStateSchema, device);
    if (!isDeepEqual(device, this.state.device)) this.replaceData({ device });
  }

  /** Sets data that is already stamped and valid, such as the result of a merge. */
  replaceData(data: Partial<StoredData>): void {
    this.state = { ...this.state, ...data };
  }

  private storeRevision<T extends Revision>(
    collection: Collection<T>,
    previous: T | undefined,
    revision: Revision,
  ): void {
    const next = v.parse(collection.schema, revision);
    const records = collection.getRecords(this.state).slice();
    records[previous ? records.indexOf(previous) : records.length] = next;
    this.replaceData(collection.withRecords(this.state, records));
    this.recordChanges.push({ collection, previous, next });
  }
}
