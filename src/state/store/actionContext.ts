import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppState } from './appState';
import { createTaskQueue } from './createTaskQueue';
import { Transaction } from './Transaction';
import { getNightDate } from '../../engine';
import type { Services } from '../../services/types';
import { INITIAL_ACCOUNT_STATE } from '../account/accountState';
import { throwSaveError, UserError } from '../errors';
import { EMPTY_DATA } from '../persistence/deviceFormat';
import { Repository } from '../persistence/Repository';

export type Undo = () => Promise<void>;

/** What every action factory and effect is given. */
export interface ActionContext {
  services: Services;
  /** Stored fields change through `transact` alone. */
  state: StoreApi<AppState>;
  repository: Repository;
  /** Runs `task` after all earlier tasks. A task that awaits another task never ends. */
  enqueueTask<T>(task: () => Promise<T>): Promise<T>;
  /**
   * Queues `edit`, saves what it changed, and only then updates `state`. Nothing changes if
   * `edit` throws or the write fails.
   */
  transact<T>(edit: (transaction: Transaction) => T): Promise<T>;
  /** Like `transact`. Resolves to `null` if no record changed. */
  transactWithUndo(edit: (transaction: Transaction) => void): Promise<Undo | null>;
  createUndo(transaction: Transaction): Undo;
  /** Sets `nightDate` from the clock. */
  refreshNightDate(): void;
}

export function createActionContext(services: Services): ActionContext {
  const repository = new Repository(services.storage);
  const state = createStore<AppState>(() => ({
    ...EMPTY_DATA,
    status: 'loading',
    unreadableCause: null,
    nightDate: getNightDate(services.clock.getNow()),
    cloudFailure: null,
    isReminderRefused: false,
    account: INITIAL_ACCOUNT_STATE,
  }));
  const enqueueTask = createTaskQueue();

  function refreshNightDate(): void {
    const nightDate = getNightDate(services.clock.getNow());
    if (nightDate !== state.getState().nightDate) state.setState({ nightDate });
  }

  function transact<T>(edit: (transaction: Transaction) => T): Promise<T> {
    return enqueueTask(async () => {
      refreshNightDate();
      const previous = state.getState();
      if (previous.status !== 'ready') throw new UserError('Your tan log isn’t open yet.');

      const transaction = new Transaction(previous, services.clock.getNow().getTime());
      const result = edit(transaction);
      if (transaction.state === previous) return result;

      const { records, healthEvents, device } = transaction.state;
      await repository.saveData(previous, transaction.state).catch(throwSaveError);
      state.setState({ records, healthEvents, device });
      return result;
    });
  }

  function createUndo({ recordChanges, state: editedState }: Transaction): Undo {
    const { resetAt } = editedState.records;
    return () =>
      transact((transaction) => {
        // After a delete-all, a record with the same key is not the one that was edited.
        if (transaction.state.records.resetAt > resetAt) return;
        for (const change of [...recordChanges].reverse()) transaction.revertChange(change);
      });
  }

  function transactWithUndo(edit: (transaction: Transaction) => void): Promise<Undo | null> {
    return transact((transaction) => {
      edit(transaction);
      return transaction.recordChanges.length > 0 ? createUndo(transaction) : null;
    });
  }

  return {
    services,
    state,
    repository,
    enqueueTask,
    transact,
    transactWithUndo,
    createUndo,
    refreshNightDate,
  };
}
