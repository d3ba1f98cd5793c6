import {
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  type RecordResult,
  requestPermission,
  revokeAllPermissions,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { HealthAccess, HealthService, Workout } from './types';

const RECORD_TYPE = 'ExerciseSession';
const SWIM_TYPES: number[] = [ExerciseType.SWIMMING_OPEN_WATER, ExerciseType.SWIMMING_POOL];

/** Resolves to `false` when Health Connect is missing or needs an update. */
async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

function toAccess(granted: { accessType: string; recordType: string }[]): HealthAccess {
  const canRead = granted.some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === RECORD_TYPE,
  );
  return canRead ? 'granted' : 'denied';
}

function toWorkout(record: RecordResult<typeof RECORD_TYPE>): Workout {
  return {
    id: record.metadata?.id ?? `${record.startTime}/${record.endTime}`,
    type: SWIM_TYPES.includes(record.exerciseType) ? 'swim' : 'other',
    start: new Date(record.startTime),
    end: new Date(record.endTime),
  };
}

async function getAccess(): Promise<HealthAccess> {
  if (!(await initializeClient())) return 'unavailable';
  return toAccess(await getGrantedPermissions());
}

export const healthService: HealthService = {
  storeName: 'Health Connect',

  async requestRead() {
    if (!(await initializeClient())) return 'unavailable';
    return toAccess(await requestPermission([{ accessType: 'read', recordType: RECORD_TYPE }]));
  },

  getAccess,

  async listWorkouts(since) {
    if ((await getAccess()) !== 'granted') return [];
    const workouts: Workout[] = [];
    let pageToken: string | undefined;
    do {
      const page = await readRecords(RECORD_TYPE, {
        timeRangeFilter: { operator: 'after', startTime: since.toISOString() },
        pageToken,
      });
      workouts.push(...page.records.map(toWorkout));
      pageToken = page.pageToken;
    } while (pageToken);
    return workouts;
  },

  // The revocation takes effect when the process restarts. Until then the app's flag stops imports.
  async disconnect() {
    if (await initializeClient()) await revokeAllPermissions();
  },

  openSettings: async () => openHealthConnectSettings(),
};
