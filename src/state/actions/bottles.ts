import { computeBottleBalance } from '../../engine';
import { assertCapacity, assertRemainingDrops } from '../inputRules';
import { BOTTLES } from '../records/collections';
import { selectActiveBottle } from '../selectors/bottle';
import { selectLog, selectNightLogs } from '../selectors/history';
import type { ActionContext, Undo } from '../store/actionContext';

export interface BottleActions {
  startNewBottle(capacityDrops: number): Promise<Undo | null>;
  adjustRemaining(remainingDrops: number): Promise<Undo | null>;
}

export function createBottleActions({ services, transactWithUndo }: ActionContext): BottleActions {
  return {
    startNewBottle: (capacityDrops) =>
      transactWithUndo((transaction) => {
        assertCapacity(capacityDrops);
        const { state, now } = transaction;
        // The bottle follows the previous one and tonight's log, even if the clock went back.
        const startedAt = Math.max(
          now,
          selectActiveBottle(state).startedAt + 1,
          (selectLog(state, state.nightDate)?.createdAt ?? 0) + 1,
        );
        transaction.putRecord(BOTTLES, {
          id: services.idGenerator.createId(),
          startedAt,
          startNightDate: state.nightDate,
          capacityDrops,
          adjustmentDrops: 0,
          isInitial: false,
        });
      }),

    adjustRemaining: (remainingDrops) =>
      transactWithUndo((transaction) => {
        const bottle = selectActiveBottle(transaction.state);
        assertRemainingDrops(remainingDrops, bottle.capacityDrops);
        const balance = computeBottleBalance(bottle, selectNightLogs(transaction.state));
        const adjustmentDrops = bottle.adjustmentDrops + remainingDrops - balance;
        transaction.putRecord(BOTTLES, { ...bottle, adjustmentDrops });
      }),
  };
}
