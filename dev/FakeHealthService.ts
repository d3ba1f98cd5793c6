import type { HealthAccess, HealthService, Workout } from '../src/services/health/types';

export class FakeHealthService implements HealthService {
  readonly storeName = 'Apple Health';
  access: HealthAccess = 'granted';
  workouts: Workout[] = [];
  disconnectCount = 0;
  settingsOpenCount = 0;

  async requestRead(): Promise<HealthAccess> {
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
