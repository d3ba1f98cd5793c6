import { addMinutes } from 'date-fns/addMinutes';

import { addDays, getInstantOnNight, getNightDate } from '../src/engine';
import type { Clock } from '../src/services/clock';
import type { HealthAccess, HealthService, Workout } from '../src/services/health/types';

/** They import as two swims and two gym sessions: the 10-minute workout is too short. */
const SAMPLE_WORKOUTS = [
  { daysAgo: 1, time: '07:00', minutes: 40, type: 'swim' },
  { daysAgo: 2, time: '18:00', minutes: 45, type: 'other' },
  { daysAgo: 3, time: '12:30', minutes: 10, type: 'other' },
  { daysAgo: 5, time: '07:00', minutes: 35, type: 'swim' },
  { daysAgo: 9, time: '18:00', minutes: 60, type: 'other' },
] as const;

function createSampleWorkouts(now: Date): Workout[] {
  return SAMPLE_WORKOUTS.map(({ daysAgo, time, minutes, type }) => {
    const start = getInstantOnNight(addDays(getNightDate(now), -daysAgo), time);
    return { id: `sample-${start.toISOString()}`, type, start, end: addMinutes(start, minutes) };
  });
}

export class FakeHealthService implements HealthService {
  readonly storeName = 'Apple Health';
  /** A refusal on iOS is `undisclosed` with no `workouts`. */
  access: HealthAccess = 'granted';
  workouts: Workout[];
  disconnectCount = 0;
  settingsOpenCount = 0;

  /** Holds sample workouts from the days before the time on `clock`, or none without a clock. */
  constructor(clock?: Clock) {
    this.workouts = clock ? createSampleWorkouts(clock.getNow()) : [];
  }

  requestRead(): Promise<HealthAccess> {
    return this.getAccess();
  }

  async getAccess(): Promise<HealthAccess> {
    return this.access;
  }

  async listWorkouts(since: Date): Promise<Workout[]> {
    if (this.access === 'denied' || this.access === 'unavailable') return [];
    return this.workouts.filter((workout) => workout.end >= since);
  }

  async disconnect(): Promise<void> {
    this.disconnectCount += 1;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
