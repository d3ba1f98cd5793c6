import { addMinutes } from 'date-fns/addMinutes';

import { selectHabitEvents, selectHealthStatus, selectIsHealthConnected, UserError } from '..';
import { launchOnboardedApp, type RunningApp } from '../../../test/runningApp';
import type { HealthAccess, Workout } from '../../services/health/types';

const SWIM = createWorkout('watch-swim', 'swim', '2027-06-10T07:00', 40);

let app: RunningApp;

function createWorkout(id: string, type: Workout['type'], start: string, minutes: number): Workout {
  return { id, type, start: new Date(start), end: addMinutes(start, minutes) };
}

function connectHealth(workouts: Workout[], access: HealthAccess = 'granted') {
  Object.assign(app.services.health, { workouts, access });
  return app.actions.connectHealth();
}

function resumeWithWorkouts(workouts: Workout[], access: HealthAccess = 'granted') {
  Object.assign(app.services.health, { workouts, access });
  return app.resume();
}

function listEvents() {
  return app.select(selectHabitEvents);
}

function getFirstEventId() {
  return listEvents()[0]?.id ?? '';
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchOnboardedApp();
});

afterEach(() => app.close());

describe('the status', () => {
  it.each<[HealthAccess, number, string]>([
    ['granted', 0, 'connected'],
    ['denied', 1, 'notShared'],
    ['undisclosed', 0, 'notShared'],
    ['undisclosed', 1, 'connected'],
    ['unavailable', 0, 'unavailable'],
  ])('for %s access and %i workouts is %s', async (access, workoutCount, expectedStatus) => {
    await connectHealth(Array(workoutCount).fill(SWIM), access);
    expect(app.select(selectHealthStatus)).toBe(expectedStatus);
  });

  it.each<[HealthAccess, HealthAccess, string]>([
    ['denied', 'granted', 'connected'],
    ['granted', 'denied', 'notShared'],
    ['unavailable', 'denied', 'notConnected'],
  ])('after access changes from %s to %s is %s', async (before, after, expectedStatus) => {
    await connectHealth([], before);
    await resumeWithWorkouts([], after);
    expect(app.select(selectHealthStatus)).toBe(expectedStatus);
  });

  it('takes no workout older than 90 days as proof of access', async () => {
    await connectHealth([createWorkout('old', 'swim', '2027-03-11T07:00', 40)], 'undisclosed');
    expect(app.select(selectHealthStatus)).toBe('notShared');
  });

  it('is unchanged when the health store fails', async () => {
    jest.spyOn(app.services.health, 'listWorkouts').mockRejectedValue(new Error('Locked'));
    await expect(connectHealth([SWIM])).rejects.toThrow(UserError);
    expect(app.select(selectHealthStatus)).toBe('notConnected');
  });
});

describe('the import', () => {
  it('reads nothing before the user connects', async () => {
    const listWorkouts = jest.spyOn(app.services.health, 'listWorkouts');
    await resumeWithWorkouts([SWIM]);
    expect(listWorkouts).not.toHaveBeenCalled();
  });

  it.each<[Workout['type'], number, string[]]>([
    ['swim', 5, ['swim']],
    ['other', 19, []],
    ['other', 20, ['gym']],
  ])('turns a workout of type %s and %i minutes into %j', async (type, minutes, expectedTypes) => {
    await connectHealth([createWorkout('a', type, '2027-06-09T18:00', minutes)]);
    expect(listEvents().map((event) => event.type)).toEqual(expectedTypes);
  });

  it('dates a workout before 06:00 on the previous day', async () => {
    await connectHealth([createWorkout('a', 'swim', '2027-06-10T05:30', 40)]);
    expect(listEvents()).toMatchObject([{ date: '2027-06-09', source: 'health', externalId: 'a' }]);
  });

  it('skips a workout dated in the future', async () => {
    await connectHealth([createWorkout('a', 'swim', '2027-06-11T07:00', 40)]);
    expect(listEvents()).toEqual([]);
  });

  it('continues on each foreground while access is undisclosed', async () => {
    await connectHealth([], 'undisclosed');
    await resumeWithWorkouts([SWIM], 'undisclosed');
    expect(listEvents()).toHaveLength(1);
  });

  it('recognizes a workout by its id after its time was corrected', async () => {
    await connectHealth([SWIM]);
    await resumeWithWorkouts([createWorkout(SWIM.id, 'swim', '2027-06-10T12:00', 40)]);
    expect(listEvents()).toHaveLength(1);
  });

  it.each(['swim', 'other'] as const)(
    'makes one swim of a swim that the phone also recorded as %s',
    async (type) => {
      await connectHealth([{ ...SWIM, id: 'phone', type }, SWIM]);
      expect(listEvents()).toMatchObject([{ type: 'swim' }]);
    },
  );

  it('keeps a workout that starts when another ends', async () => {
    await connectHealth([SWIM, createWorkout('run', 'other', '2027-06-10T07:40', 30)]);
    expect(listEvents()).toHaveLength(2);
  });

  it('does not restore a deleted event from either of its records', async () => {
    await connectHealth([SWIM, { ...SWIM, id: 'phone' }]);
    await app.actions.deleteHabit(getFirstEventId());
    await app.resume();
    expect(listEvents()).toEqual([]);
  });

  it('keeps an edit', async () => {
    await connectHealth([SWIM]);
    await app.actions.editHabit(getFirstEventId(), { date: '2027-06-08', type: 'gym' });
    await app.resume();
    expect(listEvents()).toMatchObject([{ date: '2027-06-08', type: 'gym' }]);
  });

  it('discards a first read that a delete-all overtook', async () => {
    jest.spyOn(app.services.health, 'listWorkouts').mockImplementation(async () => {
      await app.actions.deleteAllData();
      return [SWIM];
    });
    await connectHealth([]);
    expect(listEvents()).toEqual([]);
    expect(app.select(selectHealthStatus)).toBe('notConnected');
  });

  it('changes nothing in the cloud', async () => {
    await app.actions.syncRecords();
    const entriesBefore = await app.services.cloud.readEntries();
    await connectHealth([SWIM]);
    await app.actions.syncRecords();
    expect(await app.services.cloud.readEntries()).toEqual(entriesBefore);
  });
});

describe('disconnecting', () => {
  beforeEach(() => connectHealth([SWIM]));

  it('removes imported events and keeps manual ones', async () => {
    await app.actions.addHabit({ date: '2027-06-10', type: 'gym' });
    await app.actions.disconnectHealth();
    await app.resume();
    expect(listEvents()).toMatchObject([{ source: 'manual' }]);
  });

  it('leaves no workout in storage', async () => {
    await app.actions.disconnectHealth();
    expect([...app.services.storage.entries.values()].join()).not.toContain(SWIM.id);
  });

  it('tells the health store', async () => {
    await app.actions.disconnectHealth();
    expect(app.services.health.disconnectCount).toBe(1);
  });

  it('stays possible after the permission is revoked', async () => {
    await resumeWithWorkouts([], 'denied');
    expect(app.select(selectIsHealthConnected)).toBe(true);
  });

  it('discards a read that was in progress', async () => {
    jest.spyOn(app.services.health, 'listWorkouts').mockImplementation(async () => {
      await app.actions.disconnectHealth();
      return [SWIM];
    });
    await app.resume();
    expect(listEvents()).toEqual([]);
    expect(app.select(selectHealthStatus)).toBe('notConnected');
  });
});
