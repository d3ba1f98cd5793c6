import { HABIT_LABELS } from '../../constants/labels';
import type { DatedHabit } from '../../engine';
import { formatDayMonth } from '../../format';
import type { Confirmation } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import { selectNightDate, useActions, useAppState } from '../../state';

export function useHabitAdder(): (habit: DatedHabit) => Promise<Confirmation> {
  const { haptics } = useServices();
  const { addHabit } = useActions();
  const today = useAppState(selectNightDate);
  return async (habit) => {
    const undo = await addHabit(habit);
    haptics.signalSuccess();
    const dayText = habit.date === today ? 'today' : formatDayMonth(habit.date, today);
    return { message: `${HABIT_LABELS[habit.type]} added for ${dayText}`, undo };
  };
}
