/** A calendar date as `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type LocalDate = string;

export const DEPTHS = [1, 2, 3, 4] as const;
export type Depth = (typeof DEPTHS)[number];

export const HABIT_TYPES = ['hotShower', 'gym', 'swim', 'exfoliation'] as const;
export type HabitType = (typeof HABIT_TYPES)[number];

export interface LoggedNight {
  nightDate: LocalDate;
  drops: number;
}

export interface DatedHabit {
  date: LocalDate;
  type: HabitType;
}

/** A level that the user observed. It replaces the model's level on the morning of `date`. */
export interface LevelCheck {
  date: LocalDate;
  level: number;
  /** Another tan or a remover caused the level, so the check is excluded from the fit. */
  isExternal?: boolean;
}

/** Records may be in any order, with at most one log and one check per date. */
export interface TanHistory {
  startDate: LocalDate;
  initialLevel: number;
  nightLogs: readonly LoggedNight[];
  habitEvents: readonly DatedHabit[];
  levelChecks: readonly LevelCheck[];
  /** Checks dated on or before this date are excluded from the fit of `responseFactor`. */
  responseResetDate?: LocalDate | null;
}

/** The inputs of the level recurrence on one morning. */
export interface DayState {
  level: number;
  /** Level from the previous night's drops that develops by the next morning. */
  pendingLevel: number;
  /** Fraction of `level` lost on this day. */
  fadeRate: number;
  /** Fade rate assumed for every later day: the base rate plus the average habit rate. */
  forecastFadeRate: number;
  /** Multiplier on level per drop. */
  responseFactor: number;
}

export interface TanState extends DayState {
  nightDate: LocalDate;
  /** Drops logged for `nightDate`, or null when it has no log. */
  loggedDrops: number | null;
  /** Events per type in the habit window that ends on `nightDate`. */
  habitCounts: Record<HabitType, number>;
  /** Number of checks that `responseFactor` was fitted to. */
  fittedCheckCount: number;
}

export interface PlanNight {
  date: LocalDate;
  drops: number;
}

export interface StoredPlan {
  eventDate: LocalDate;
  targetDepth: Depth;
  nights: readonly PlanNight[];
}
