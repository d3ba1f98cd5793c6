import * as HealthKit from '@kingstinct/react-native-healthkit';

import { healthService } from './healthService';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual<object>('@kingstinct/react-native-healthkit/types'),
  isHealthDataAvailable: jest.fn(),
  queryWorkoutSamples: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const healthKit = jest.mocked(HealthKit);
const START = new Date('2027-06-10T07:00');
const END = new Date('2027-06-10T07:40');

function createProxy(uuid: string, workoutActivityType: HealthKit.WorkoutActivityType) {
  const proxy: Partial<HealthKit.WorkoutProxyTyped> = {
    uuid,
    workoutActivityType,
    startDate: START,
    endDate: END,
    dispose: jest.fn(),
  };
  return proxy as HealthKit.WorkoutProxyTyped;
}

beforeEach(() => {
  jest.clearAllMocks();
  healthKit.isHealthDataAvailable.mockReturnValue(true);
  healthKit.requestAuthorization.mockResolvedValue(true);
  healthKit.queryWorkoutSamples.mockResolvedValue([]);
});

describe('requestRead', () => {
  it('asks to read workouts and nothing else', async () => {
    await healthService.requestRead();
    expect(healthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: ['HKWorkoutTypeIdentifier'],
    });
  });

  it('does not report a completed request as granted', async () => {
    expect(await healthService.requestRead()).toBe('undisclosed');
  });

  it('reports a device without HealthKit', async () => {
    healthKit.isHealthDataAvailable.mockReturnValue(false);
    expect(await healthService.requestRead()).toBe('unavailable');
  });
});

describe('listWorkouts', () => {
  it('queries every workout since the given instant', async () => {
    await healthService.listWorkouts(START);
    expect(healthKit.queryWorkoutSamples).toHaveBeenCalledWith(
      expect.objectContaining({ limit: 0, filter: { date: { startDate: START } } }),
    );
  });

  it('distinguishes swims from other workouts', async () => {
    const { running, swimming } = HealthKit.WorkoutActivityType;
    healthKit.queryWorkoutSamples.mockResolvedValue([
      createProxy('a', swimming),
      createProxy('b', running),
    ]);
    expect(await healthService.listWorkouts(START)).toEqual([
      { id: 'a', type: 'swim', start: START, end: END },
      { id: 'b', type: 'other', start: START, end: END },
    ]);
  });

  it('disposes of the native proxies', async () => {
    const proxy = createProxy('a', HealthKit.WorkoutActivityType.yoga);
    healthKit.queryWorkoutSamples.mockResolvedValue([proxy]);
    await healthService.listWorkouts(START);
    expect(proxy.dispose).toHaveBeenCalledTimes(1);
  });

  it('is empty when HealthKit returns nothing, as it does after a refusal', async () => {
    expect(await healthService.listWorkouts(START)).toEqual([]);
  });

  it('rejects when the query fails', async () => {
    healthKit.queryWorkoutSamples.mockRejectedValue(
      new Error('Protected health data is inaccessible'),
    );
    await expect(healthService.listWorkouts(START)).rejects.toThrow('inaccessible');
  });
});
