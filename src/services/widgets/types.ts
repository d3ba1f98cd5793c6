import type { LocalDate } from '../../engine';

/** The number of nights, ending with tonight, that a wide widget shows. */
export const STRIP_NIGHT_COUNT = 7;

export interface WidgetSnapshot {
  /** The night that the empty log pattern refers to. */
  firstNightDate: LocalDate;
  /** A key has one digit for each night since `firstNightDate`: 1 if logged, 0 if missed. */
  dropsByLogPattern: Record<string, number>;
  /** The drops of the logs that the app holds for the last seven nights. */
  loggedDropsByDate: Record<LocalDate, number>;
}

/** A Log tap that a widget or control stored while the app was not running. */
export interface WidgetTap {
  nightDate: LocalDate;
  drops: number;
  source: 'widget' | 'control';
  /** Milliseconds since the Unix epoch. */
  loggedAt: number;
}

/** Called by a widget that runs the app's JavaScript without opening the app (Android). */
export interface WidgetHandler {
  /** Resolves to `null` before onboarding and when the stored data is unreadable. */
  getSnapshot(): Promise<WidgetSnapshot | null>;
  logNight(nightDate: LocalDate): Promise<void>;
}

export interface WidgetService {
  registerHandler(handler: WidgetHandler): void;
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  listTaps(): Promise<WidgetTap[]>;
  removeTap(nightDate: LocalDate): Promise<void>;
  clearStorage(): Promise<void>;
}
