import * as v from 'valibot';

import { addDays, countDaysBetween, HABIT_TYPES, type LocalDate } from '../../engine';
import {
  EMPTY_RECORDS,
  LOG_SOURCES,
  PREP_ITEMS,
  type PrepItem,
  type Revision,
  type SyncedRecords,
  SyncedRecordsSchema,
} from '../records/schemas';

// Ten years of records fit the cloud's 1 MB only as rows without field names. A row holds the day
// of the month for a date, and an index for a member of an enumeration.

const RowsSchema = v.array(v.array(v.unknown()));
const MonthSchema = v.tuple([RowsSchema, RowsSchema, RowsSchema, RowsSchema, RowsSchema]);
const NightRowsSchema = v.array(v.tuple([v.number(), v.number()]));

function encodeDate(date: LocalDate): number {
  return Number(date.slice(8));
}

function encodePrep(prep: readonly PrepItem[]): string {
  return prep.map((item) => PREP_ITEMS.indexOf(item)).join('');
}

function decodePrep(indices: unknown): unknown[] {
  return Array.from(String(indices), (index) => PREP_ITEMS[Number(index)]);
}

function encodeRevision({ updatedAt, deletedAt, restoredAt }: Revision): unknown[] {
  if (restoredAt !== undefined) return [updatedAt, deletedAt, restoredAt];
  return deletedAt === null ? [updatedAt] : [updatedAt, deletedAt];
}

function decodeRevision([updatedAt, deletedAt = null, restoredAt]: unknown[]): object {
  return restoredAt === undefined ? { updatedAt, deletedAt } : { updatedAt, deletedAt, restoredAt };
}

/** Encodes the collections of `records`, which must all belong to one month. */
export function encodeMonth(records: SyncedRecords): string {
  return JSON.stringify([
    records.nightLogs.map((log) => [
      encodeDate(log.nightDate),
      log.id,
      log.drops,
      LOG_SOURCES.indexOf(log.source),
      encodePrep(log.prep),
      log.updatedAt - log.createdAt,
      ...encodeRevision(log),
    ]),
    records.habitEvents.map((event) => [
      encodeDate(event.date),
      event.id,
      HABIT_TYPES.indexOf(event.type),
      ...encodeRevision(event),
    ]),
    records.bottles.map((bottle) => [
      encodeDate(bottle.startNightDate),
      bottle.id,
      bottle.startedAt,
      bottle.capacityDrops,
      bottle.adjustmentDrops,
      bottle.isInitial,
      ...encodeRevision(bottle),
    ]),
    records.plans.map((plan) => [
      encodeDate(plan.eventDate),
      plan.id,
      plan.targetDepth,
      plan.nights.map(({ date, drops }) => [countDaysBetween(date, plan.eventDate), drops]),
      plan.status,
      plan.createdAt,
      ...encodeRevision(plan),
    ]),
    records.levelChecks.map((check) => [
      encodeDate(check.date),
      check.level,
      check.isExternal,
      ...encodeRevision(check),
    ]),
  ]);
}

/** Throws if `text` is not a valid encoding of `month` (`YYYY-MM`). */
export function decodeMonth(month: string, text: string): SyncedRecords {
  function decodeDate(day: unknown): LocalDate {
    return `${month}-${String(day).padStart(2, '0')}`;
  }

  const [logs, events, bottles, plans, checks] = v.parse(MonthSchema, JSON.parse(text));
  return v.parse(SyncedRecordsSchema, {
    ...EMPTY_RECORDS,
    nightLogs: logs.map(([day, id, drops, sourceIndex, prepIndices, editDelay, ...revision]) => ({
      id,
      nightDate: decodeDate(day),
      drops,
      source: LOG_SOURCES[Number(sourceIndex)],
      prep: decodePrep(prepIndices),
      createdAt: Number(revision[0]) - Number(editDelay),
      ...decodeRevision(revision),
    })),
    habitEvents: events.map(([day, id, typeIndex, ...revision]) => ({
      id,
      date: decodeDate(day),
      type: HABIT_TYPES[Number(typeIndex)],
      source: 'manual',
      ...decodeRevision(revision),
    })),
    bottles: bottles.map(
      ([day, id, startedAt, capacityDrops, adjustmentDrops, isInitial, ...revision]) => ({
        id,
        startedAt,
        startNightDate: decodeDate(day),
        capacityDrops,
        adjustmentDrops,
        isInitial,
        ...decodeRevision(revision),
      }),
    ),
    plans: plans.map(([day, id, targetDepth, nights, status, createdAt, ...revision]) => ({
      id,
      eventDate: decodeDate(day),
      targetDepth,
      nights: v.parse(NightRowsSchema, nights).map(([daysToEvent, drops]) => ({
        date: addDays(decodeDate(day), -daysToEvent),
        drops,
      })),
      status,
      createdAt,
      ...decodeRevision(revision),
    })),
    levelChecks: checks.map(([day, level, isExternal, ...revision]) => ({
      date: decodeDate(day),
      level,
      isExternal,
      ...decodeRevision(revision),
    })),
  });
}
