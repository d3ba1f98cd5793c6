import * as v from 'valibot';

import {
  DEPTHS,
  HABIT_TYPES,
  isLocalDate,
  type LocalDate,
  MAX_CAPACITY_DROPS,
  MAX_DROPS,
  MAX_GAUGE_LEVEL,
} from '../../engine';

export const LOG_SOURCES = ['app', 'widget', 'control', 'backfill'] as const;
export const PREP_ITEMS = ['exfoliate', 'shave', 'moisturize', 'washHands'] as const;
const PLAN_STATUSES = ['active', 'done', 'cancelled'] as const;

const MAX_INSTANT = Date.UTC(9999, 0);

// A launch validates every field of every record, and one predicate is cheaper than a pipe.
function createIntegerSchema(minimum: number, maximum: number): v.GenericSchema<number> {
  return v.custom<number>(
    (input) =>
      typeof input === 'number' && Number.isInteger(input) && input >= minimum && input <= maximum,
  );
}

/** Milliseconds since the Unix epoch. */
export const InstantSchema = createIntegerSchema(0, MAX_INSTANT);
export const LocalDateSchema = v.custom<LocalDate>(
  (input) => typeof input === 'string' && isLocalDate(input),
);
export const DropsSchema = createIntegerSchema(0, MAX_DROPS);
export const CapacitySchema = createIntegerSchema(1, MAX_CAPACITY_DROPS);
export const DepthSchema = v.picklist(DEPTHS);
const HabitTypeSchema = v.picklist(HABIT_TYPES);
export const LevelSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_GAUGE_LEVEL));
export const PrepSchema = v.array(v.picklist(PREP_ITEMS));
export const TimeSchema = v.pipe(v.string(), v.isoTime());
export const PlanNightsSchema = v.array(v.object({ date: LocalDateSchema, drops: DropsSchema }));

const RevisionSchema = v.object({
  updatedAt: InstantSchema,
  /** Set on a tombstone. */
  deletedAt: v.nullable(InstantSchema),
  /** The `resetAt` that the record outlives, although older, because the user restored it. */
  restoredAt: v.optional(InstantSchema),
});

export const ProfileSchema = v.object({
  id: v.string(),
  targetDepth: DepthSchema,
  initialLevel: LevelSchema,
  capacityDefault: CapacitySchema,
  reminderTime: v.nullable(TimeSchema),
  startDate: LocalDateSchema,
  responseResetDate: v.nullable(LocalDateSchema),
  createdAt: InstantSchema,
  ...v.omit(RevisionSchema, ['deletedAt']).entries,
});

export const NightLogSchema = v.object({
  id: v.string(),
  nightDate: LocalDateSchema,
  drops: DropsSchema,
  source: v.picklist(LOG_SOURCES),
  prep: PrepSchema,
  createdAt: InstantSchema,
  ...RevisionSchema.entries,
});

export const ManualHabitEventSchema = v.object({
  id: v.string(),
  date: LocalDateSchema,
  type: HabitTypeSchema,
  source: v.literal('manual'),
  ...RevisionSchema.entries,
});

export const HealthEventSchema = v.object({
  ...ManualHabitEventSchema.entries,
  source: v.literal('health'),
  externalId: v.string(),
  workoutStart: InstantSchema,
  workoutEnd: InstantSchema,
});

export const BottleSchema = v.object({
  id: v.string(),
  startedAt: InstantSchema,
  startNightDate: LocalDateSchema,
  capacityDrops: CapacitySchema,
  adjustmentDrops: v.pipe(v.number(), v.safeInteger()),
  /** The bottle that onboarding creates. It has the `id` of its profile. */
  isInitial: v.boolean(),
  ...RevisionSchema.entries,
});

export const PlanSchema = v.object({
  id: v.string(),
  eventDate: LocalDateSchema,
  targetDepth: DepthSchema,
  nights: PlanNightsSchema,
  status: v.picklist(PLAN_STATUSES),
  createdAt: InstantSchema,
  ...RevisionSchema.entries,
});

export const LevelCheckSchema = v.object({
  date: LocalDateSchema,
  level: LevelSchema,
  /** The level came from another tan or a remover, so it does not affect `responseFactor`. */
  isExternal: v.boolean(),
  ...RevisionSchema.entries,
});

/** Everything that may leave the device. No field can hold health or account data. */
export const SyncedRecordsSchema = v.object({
  /** Records older than this instant were removed by a delete-all. 0 if there was none. */
  resetAt: InstantSchema,
  profile: v.nullable(ProfileSchema),
  nightLogs: v.array(NightLogSchema),
  habitEvents: v.array(ManualHabitEventSchema),
  bottles: v.array(BottleSchema),
  plans: v.array(PlanSchema),
  levelChecks: v.array(LevelCheckSchema),
});

export type LogSource = (typeof LOG_SOURCES)[number];
export type PrepItem = (typeof PREP_ITEMS)[number];
export type Revision = v.InferOutput<typeof RevisionSchema>;
export type Profile = v.InferOutput<typeof ProfileSchema>;
export type NightLog = v.InferOutput<typeof NightLogSchema>;
export type ManualHabitEvent = v.InferOutput<typeof ManualHabitEventSchema>;
export type HealthEvent = v.InferOutput<typeof HealthEventSchema>;
export type HabitEvent = ManualHabitEvent | HealthEvent;
export type Bottle = v.InferOutput<typeof BottleSchema>;
export type Plan = v.InferOutput<typeof PlanSchema>;
export type LevelCheck = v.InferOutput<typeof LevelCheckSchema>;
export type SyncedRecords = v.InferOutput<typeof SyncedRecordsSchema>;

export function createEmptyRecords(): SyncedRecords {
  return {
    resetAt: 0,
    profile: null,
    nightLogs: [],
    habitEvents: [],
    bottles: [],
    plans: [],
    levelChecks: [],
  };
}

export const EMPTY_RECORDS = createEmptyRecords();

export function isLive(record: Revision): boolean {
  return record.deletedAt === null;
}
