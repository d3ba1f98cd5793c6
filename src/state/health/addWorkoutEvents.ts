import { getNightDate } from '../../engine';
import type { Workout } from '../../services/health/types';
import type { IdGenerator } from '../../services/idGenerator';
import { HEALTH_EVENTS } from '../records/collections';
import type { HealthEvent } from '../records/schemas';
import type { Transaction } from '../store/Transaction';

const MIN_GYM_DURATION_MS = 20 * 60 * 1000;

function isGymWorkout({ type, start, end }: Workout): boolean {
  return type === 'other' && end.getTime() - start.getTime() >= MIN_GYM_DURATION_MS;
}

/** A watch and a phone record one workout under two ids, at overlapping times. */
function isSameWorkout(event: HealthEvent, { id, start, end }: Workout): boolean {
  const isOverlapping = start.getTime() < event.workoutEnd && end.getTime() > event.workoutStart;
  return event.externalId === id || isOverlapping;
}

/** Tombstones count as duplicates, so an event that the user deleted is not imported again. */
export function addWorkoutEvents(
  transaction: Transaction,
  workouts: readonly Workout[],
  idGenerator: IdGenerator,
): void {
  // Swims go first, so that one wins over a second record of it that has no type.
  const swims = workouts.filter(({ type }) => type === 'swim');
  for (const workout of [...swims, ...workouts.filter(isGymWorkout)]) {
    const { healthEvents, nightDate } = transaction.state;
    const date = getNightDate(workout.start);
    if (date > nightDate || healthEvents.some((event) => isSameWorkout(event, workout))) continue;

    transaction.putRecord(HEALTH_EVENTS, {
      id: idGenerator.createId(),
      date,
      type: workout.type === 'swim' ? 'swim' : 'gym',
      source: 'health',
      externalId: workout.id,
      workoutStart: workout.start.getTime(),
      workoutEnd: workout.end.getTime(),
    });
  }
}
