import type { LocalDate } from '../../engine';
import { assertLevel, assertNotFuture } from '../inputRules';
import { LEVEL_CHECKS } from '../records/collections';
import type { LevelCheck } from '../records/schemas';
import type { ActionContext, Undo } from '../store/actionContext';

export interface LevelCheckActions {
  /** Replaces the check of the same date. `level` is a multiple of 0.5. */
  saveLevelCheck(check: Pick<LevelCheck, 'date' | 'level' | 'isExternal'>): Promise<Undo | null>;
  deleteLevelCheck(date: LocalDate): Promise<Undo | null>;
  /** Excludes every check so far from the fit. The checks still set the level. */
  resetResponseFactor(): Promise<void>;
}

export function createLevelCheckActions(context: ActionContext): LevelCheckActions {
  const { transact, transactWithUndo } = context;
  return {
    saveLevelCheck: ({ date, level, isExternal }) =>
      transactWithUndo((transaction) => {
        assertNotFuture(date, transaction.state.nightDate);
        assertLevel(level);
        transaction.putRecord(LEVEL_CHECKS, { date, level, isExternal });
      }),

    deleteLevelCheck: (date) =>
      transactWithUndo((transaction) => transaction.deleteRecord(LEVEL_CHECKS, date)),

    resetResponseFactor: () =>
      transact((transaction) =>
        transaction.updateProfile({ responseResetDate: transaction.state.nightDate }),
      ),
  };
}
