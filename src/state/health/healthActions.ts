import { subDays } from 'date-fns/subDays';

import { addWorkoutEvents } from './addWorkoutEvents';
import type { HealthAccess, Workout } from '../../services/health/types';
import type { Unsubscribe } from '../../services/unsubscribe';
import { UserError } from '../errors';
import type { ActionContext } from '../store/actionContext';
import { createTaskQueue } from '../store/createTaskQueue';
import { reportEffectError, startEffectTask } from '../store/startEffectTask';
import type { Transaction } from '../store/Transaction';

const IMPORT_DAY_COUNT = 90;

export interface HealthActions {
  /** Asks for access and imports. `selectHealthStatus` gives the outcome. */
  connectHealth(): Promise<void>;
  /** Stops importing and removes the imported events. */
  disconnectHealth(): Promise<void>;
  /** Reads the access again, without a prompt, and imports. Does nothing until `connectHealth`. */
  importWorkouts(): Promise<void>;
}

interface ReadResult {
  access: HealthAccess;
  workouts: Workout[];
}

function isReadable(access: HealthAccess): boolean {
  return access === 'granted' || access === 'undisclosed';
}

export function createHealthActions({ services, state, transact }: ActionContext): HealthActions {
  const { clock, health, idGenerator } = services;
  // Closing the permission prompt starts an import, whose result must not replace a newer one.
  const enqueueRead = createTaskQueue();

  async function readWorkouts(accessRequest: Promise<HealthAccess>): Promise<ReadResult> {
    try {
      const access = await accessRequest;
      const since = subDays(clock.getNow(), IMPORT_DAY_COUNT);
      return { access, workouts: isReadable(access) ? await health.listWorkouts(since) : [] };
    } catch (cause) {
      throw new UserError(`${health.storeName} didn’t answer. Try again.`, { cause });
    }
  }

  function storeResult(transaction: Transaction, { access, workouts }: ReadResult): void {
    transaction.updateDevice({
      healthConnected: transaction.state.device.healthConnected || isReadable(access),
      // A workout is the only proof of access that iOS gives.
      healthAccess: workouts.length > 0 ? 'granted' : access,
    });
    addWorkoutEvents(transaction, workouts, idGenerator);
  }

  return {
    connectHealth: () =>
      enqueueRead(async () => {
        const { resetAt } = state.getState().records;
        const result = await readWorkouts(health.requestRead());
        await transact((transaction) => {
          // The user deleted all data during the read.
          if (transaction.state.records.resetAt > resetAt) return;
          storeResult(transaction, result);
        });
      }),

    async disconnectHealth() {
      await transact((transaction) => {
        transaction.updateDevice({ healthConnected: false, healthAccess: null });
        transaction.replaceData({ healthEvents: [] });
      });
      await health.disconnect().catch(reportEffectError);
    },

    importWorkouts: () =>
      enqueueRead(async () => {
        if (state.getState().device.healthAccess === null) return;
        const result = await readWorkouts(health.getAccess());
        await transact((transaction) => {
          const { healthAccess, healthConnected } = transaction.state.device;
          // The user disconnected, or deleted all data, during the read.
          if (healthAccess === null) return;
          // A health store that was installed after the attempt to connect has not been asked yet.
          const isUnasked =
            !healthConnected && healthAccess === 'unavailable' && result.access === 'denied';
          if (isUnasked) transaction.updateDevice({ healthAccess: null });
          else storeResult(transaction, result);
        });
      }),
  };
}

/** Imports at launch and on each return to the foreground. */
export function startHealthEffect(context: ActionContext, actions: HealthActions): Unsubscribe {
  return startEffectTask(context, () => [], actions.importWorkouts).stop;
}
