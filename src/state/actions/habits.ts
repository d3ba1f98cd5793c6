import type { DatedHabit } from '../../engine';
import { assertInput, assertNotFuture } from '../inputRules';
import { HABIT_EVENTS, HEALTH_EVENTS } from '../records/collections';
import { selectHabitEvents } from '../selectors/history';
import type { ActionContext, Undo } from '../store/actionContext';
import type { Transaction } from '../store/Transaction';

/** `editHabit` and `deleteHabit` take the id of a manual or a health event. */
export interface HabitActions {
  addHabit(habit: DatedHabit): Promise<Undo | null>;
  editHabit(id: string, habit: DatedHabit): Promise<Undo | null>;
  deleteHabit(id: string): Promise<Undo | null>;
}

export function createHabitEvent(
  { services }: ActionContext,
  transaction: Transaction,
  { date, type }: DatedHabit,
): void {
  assertNotFuture(date, transaction.state.nightDate);
  const id = services.idGenerator.createId();
  transaction.putRecord(HABIT_EVENTS, { id, date, type, source: 'manual' });
}

export function createHabitActions(context: ActionContext): HabitActions {
  const { transactWithUndo } = context;
  return {
    addHabit: (habit) =>
      transactWithUndo((transaction) => createHabitEvent(context, transaction, habit)),

    editHabit: (id, { date, type }) =>
      transactWithUndo((transaction) => {
        const event = selectHabitEvents(transaction.state).find((other) => other.id === id);
        assertInput(event, 'That habit has been deleted.');
        if (date !== event.date) assertNotFuture(date, transaction.state.nightDate);
        if (event.source === 'health') {
          transaction.putRecord(HEALTH_EVENTS, { ...event, date, type });
        } else {
          transaction.putRecord(HABIT_EVENTS, { ...event, date, type });
        }
      }),

    deleteHabit: (id) =>
      transactWithUndo((transaction) => {
        transaction.deleteRecord(HABIT_EVENTS, id);
        transaction.deleteRecord(HEALTH_EVENTS, id);
      }),
  };
}
