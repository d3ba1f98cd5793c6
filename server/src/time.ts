/** Returns the current time in milliseconds since the Unix epoch. */
export type Clock = () => number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Whole seconds from `now` to `timestamp`, rounded up; 0 once `timestamp` has passed. */
export function getSecondsUntil(timestamp: number, now: number): number {
  return Math.max(0, Math.ceil((timestamp - now) / SECOND_MS));
}
