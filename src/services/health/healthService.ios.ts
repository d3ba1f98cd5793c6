import {
  isHealthDataAvailable,
  queryWorkoutSamples,
  requestAuthorization,
  WorkoutActivityType,
  type WorkoutProxyTyped,
  WorkoutTypeIdentifier,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';

import type { HealthService, Workout } from './types';

const HEALTH_APP_URL = 'x-apple-health://';
const NO_LIMIT = 0;

function copyWorkout(proxy: WorkoutProxyTyped): Workout {
  return {
    id: proxy.uuid,
    type: proxy.workoutActivityType === WorkoutActivityType.swimming ? 'swim' : 'other',
    start: proxy.startDate,
    end: proxy.endDate,
  };
}

export const healthService: HealthService = {
  storeName: 'Apple Health',

  async requestRead() {
    if (!isHealthDataAvailable()) return 'unavailable';
    // The result tells whether the request completed, not whether the user allowed it.
    await requestAuthorization({ toRead: [WorkoutTypeIdentifier] });
    return 'undisclosed';
  },

  getAccess: async () => (isHealthDataAvailable() ? 'undisclosed' : 'unavailable'),

  async listWorkouts(since) {
    if (!isHealthDataAvailable()) return [];
    const proxies = await queryWorkoutSamples({
      filter: { date: { startDate: since } },
      ascending: true,
      limit: NO_LIMIT,
    });
    try {
      return proxies.map(copyWorkout);
    } finally {
      for (const proxy of proxies) proxy.dispose();
    }
  },

  // HealthKit has no call that revokes access.
  disconnect: async () => {},

  async openSettings() {
    await openURL(HEALTH_APP_URL);
  },
};
