import * as v from 'valibot';

import { UserError } from './errors';
import {
  countDaysBetween,
  isLocalDate,
  type LocalDate,
  MAX_CAPACITY_DROPS,
  MAX_DROPS,
  MAX_PLAN_DAYS,
  MIN_PLAN_DAYS,
} from '../engine';
import {
  CapacitySchema,
  DepthSchema,
  DropsSchema,
  LevelSchema,
  TimeSchema,
} from './records/schemas';

/** The outcome of parsing a form field. `message` is written for the user. */
export type ParseResult = { isValid: true; value: number } | { isValid: false; message: string };

const DROP_COUNT_PATTERN = /^(-?(?:\d+|[1-9]\d{0,2}(?:,\d{3})+))\s*(?:drops?)?$/i;

export function assertInput(condition: unknown, message: string): asserts condition {
  if (!condition) throw new UserError(message);
}

export function assertDrops(drops: number): void {
  assertInput(v.is(DropsSchema, drops), `Choose a whole number of drops from 0 to ${MAX_DROPS}.`);
}

export function assertDepth(depth: number): void {
  assertInput(v.is(DepthSchema, depth), 'Choose one of the four depths.');
}

export function assertLevel(level: number): void {
  const isHalfStep = Number.isInteger(level * 2);
  assertInput(v.is(LevelSchema, level) && isHalfStep, 'Choose one of the colours shown.');
}

export function assertReminderTime(time: string): void {
  assertInput(v.is(TimeSchema, time), 'Choose a time for your reminder.');
}

export function assertCapacity(capacityDrops: number): void {
  assertInput(
    v.is(CapacitySchema, capacityDrops),
    `A bottle holds from 1 to ${MAX_CAPACITY_DROPS.toLocaleString('en-GB')} drops.`,
  );
}

export function assertRemainingDrops(remainingDrops: number, capacityDrops: number): void {
  assertInput(
    Number.isInteger(remainingDrops) && remainingDrops >= 0 && remainingDrops <= capacityDrops,
    `Enter a number from 0 to ${capacityDrops.toLocaleString('en-GB')}, the size of this bottle.`,
  );
}

export function assertNotFuture(date: LocalDate, nightDate: LocalDate): void {
  assertInput(isLocalDate(date), 'Choose a date.');
  assertInput(date <= nightDate, 'That date is still to come. Choose today or earlier.');
}

export function assertEventDate(eventDate: LocalDate, nightDate: LocalDate): void {
  const dayCount = countDaysBetween(nightDate, eventDate);
  assertInput(
    isLocalDate(eventDate) && dayCount >= MIN_PLAN_DAYS && dayCount <= MAX_PLAN_DAYS,
    `Choose a date from ${MIN_PLAN_DAYS} to ${MAX_PLAN_DAYS} days ahead.`,
  );
}

function describeInvalidCount(text: string): string {
  if (text === '') return 'Enter a number of drops.';
  if (/ml$/i.test(text)) return 'Enter the number of drops, not millilitres.';
  if (/\d?[.,]\d/.test(text)) return 'Enter a whole number of drops.';
  return 'Use digits only.';
}

function parseDropCount(text: string, assertValue: (value: number) => void): ParseResult {
  const trimmedText = text.trim();
  const digits = DROP_COUNT_PATTERN.exec(trimmedText)?.[1];
  if (digits === undefined) return { isValid: false, message: describeInvalidCount(trimmedText) };

  const value = Number(digits.replaceAll(',', ''));
  try {
    assertValue(value);
    return { isValid: true, value };
  } catch (error) {
    if (error instanceof UserError) return { isValid: false, message: error.message };
    throw error;
  }
}

export function parseCapacity(text: string): ParseResult {
  return parseDropCount(text, assertCapacity);
}

export function parseRemainingDrops(text: string, capacityDrops: number): ParseResult {
  return parseDropCount(text, (value) => assertRemainingDrops(value, capacityDrops));
}
