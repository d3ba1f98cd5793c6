import * as HealthConnect from 'react-native-health-connect';

import { healthService } from './healthService';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual<object>('react-native-health-connect'),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
  revokeAllPermissions: jest.fn(),
}));

const healthConnect = jest.mocked(HealthConnect);
const readSessions = jest.mocked(HealthConnect.readRecords<'ExerciseSession'>);
const { ExerciseType, SdkAvailabilityStatus } = HealthConnect;
const READ_EXERCISE: HealthConnect.Permission = {
  accessType: 'read',
  recordType: 'ExerciseSession',
};
const START = new Date('2027-06-10T07:00');
const END = new Date('2027-06-10T07:40');

function createRecord(
  id: string,
  exerciseType: number = ExerciseType.RUNNING,
): HealthConnect.RecordResult<'ExerciseSession'> {
  return {
    metadata: { id },
    exerciseType,
    startTime: START.toISOString(),
    endTime: END.toISOString(),
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  healthConnect.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
  healthConnect.initialize.mockResolvedValue(true);
  healthConnect.requestPermission.mockResolvedValue([READ_EXERCISE]);
  healthConnect.getGrantedPermissions.mockResolvedValue([READ_EXERCISE]);
  readSessions.mockResolvedValue({ records: [] });
});

describe('requestRead', () => {
  it('asks to read exercise sessions and nothing else', async () => {
    expect(await healthService.requestRead()).toBe('granted');
    expect(healthConnect.requestPermission).toHaveBeenCalledWith([READ_EXERCISE]);
  });

  it('reports a refusal', async () => {
    healthConnect.requestPermission.mockResolvedValue([]);
    expect(await healthService.requestRead()).toBe('denied');
  });

  it.each([
    SdkAvailabilityStatus.SDK_UNAVAILABLE,
    SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
  ])('reports SDK status %i as unavailable, without initializing', async (status) => {
    healthConnect.getSdkStatus.mockResolvedValue(status);
    expect(await healthService.requestRead()).toBe('unavailable');
    expect(healthConnect.initialize).not.toHaveBeenCalled();
  });
});

describe('getAccess', () => {
  it('reports a revoked permission without a prompt', async () => {
    healthConnect.getGrantedPermissions.mockResolvedValue([]);
    expect(await healthService.getAccess()).toBe('denied');
    expect(healthConnect.requestPermission).not.toHaveBeenCalled();
  });
});

describe('listWorkouts', () => {
  it.each([
    [ExerciseType.SWIMMING_OPEN_WATER, 'swim'],
    [ExerciseType.SWIMMING_POOL, 'swim'],
    [ExerciseType.RUNNING, 'other'],
  ])('maps exercise type %i to %s', async (exerciseType, type) => {
    readSessions.mockResolvedValue({ records: [createRecord('a', exerciseType)] });
    expect(await healthService.listWorkouts(START)).toEqual([
      { id: 'a', type, start: START, end: END },
    ]);
  });

  it('follows page tokens until one is empty', async () => {
    readSessions.mockImplementation(async (_recordType, { pageToken }) =>
      pageToken === 'second'
        ? { records: [createRecord('b')], pageToken: '' }
        : { records: [createRecord('a')], pageToken: 'second' },
    );
    expect(await healthService.listWorkouts(START)).toMatchObject([{ id: 'a' }, { id: 'b' }]);
  });

  it('is empty when there are no sessions', async () => {
    expect(await healthService.listWorkouts(START)).toEqual([]);
  });

  it('reads nothing without the permission', async () => {
    healthConnect.getGrantedPermissions.mockResolvedValue([]);
    expect(await healthService.listWorkouts(START)).toEqual([]);
    expect(readSessions).not.toHaveBeenCalled();
  });

  it('rejects when a read fails', async () => {
    readSessions.mockRejectedValue(new Error('Rate limited'));
    await expect(healthService.listWorkouts(START)).rejects.toThrow('Rate limited');
  });
});

describe('disconnect', () => {
  it('revokes the permission', async () => {
    await healthService.disconnect();
    expect(healthConnect.revokeAllPermissions).toHaveBeenCalled();
  });
});
