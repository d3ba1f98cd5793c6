import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { HabitFields } from './HabitFields';
import { useHabitAdder } from './useHabitAdder';
import { Button, EmptyState, goBack, Sheet, TextButton } from '../../components/ui';
import { HABIT_LABELS } from '../../constants/labels';
import { addDays, type DatedHabit } from '../../engine';
import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import { useServices } from '../../services/ServicesContext';
import {
  selectHabitEvents,
  selectNightDate,
  useActions,
  useAppState,
  type HabitEvent,
} from '../../state';

/** Edits the event with `habitId`. Without that parameter it adds one. */
export function HabitSheet(): ReactElement {
  const { habitId } = useLocalSearchParams<{ habitId?: string }>();
  const events = useAppState(selectHabitEvents);
  // Held in state, so that the form stays while the sheet closes after a deletion.
  const [event] = useState(() => events.find(({ id }) => id === habitId));

  if (habitId === undefined) return <AddHabitForm />;
  if (event) return <EditHabitForm event={event} />;
  return (
    <Sheet title="Edit habit" footer={<Button label="Done" onPress={goBack} />}>
      <EmptyState
        icon="trash-outline"
        title="That habit has gone"
        message="It was deleted, here or on another of your devices."
      />
    </Sheet>
  );
}

function AddHabitForm(): ReactElement {
  const today = useAppState(selectNightDate);
  const addHabit = useHabitAdder();
  const runAction = useActionRunner();
  const [habit, setHabit] = useState<DatedHabit>({ date: addDays(today, -1), type: 'hotShower' });

  async function saveHabit(): Promise<Confirmation> {
    const confirmation = await addHabit(habit);
    goBack();
    return confirmation;
  }

  return (
    <Sheet
      title="Add a habit"
      footer={<Button label="Save" onPress={() => runAction(saveHabit)} />}
    >
      <HabitFields habit={habit} onChange={setHabit} />
    </Sheet>
  );
}

function EditHabitForm({ event }: { event: HabitEvent }): ReactElement {
  const { health } = useServices();
  const actions = useActions();
  const runAction = useActionRunner();
  const [habit, setHabit] = useState<DatedHabit>({ date: event.date, type: event.type });

  async function saveHabit(): Promise<Confirmation | void> {
    const undo = await actions.editHabit(event.id, habit);
    goBack();
    if (undo) return { message: 'Habit changed', undo };
  }

  async function deleteHabit(): Promise<Confirmation> {
    const undo = await actions.deleteHabit(event.id);
    goBack();
    return { message: `${HABIT_LABELS[event.type]} deleted`, undo };
  }

  return (
    <Sheet
      title="Edit habit"
      subtitle={
        event.source === 'health'
          ? `Imported from ${health.storeName}. Changes here stay in Tawny.`
          : undefined
      }
      footer={
        <>
          <Button label="Save" onPress={() => runAction(saveHabit)} />
          <TextButton
            label="Delete this habit"
            tone="error"
            onPress={() => runAction(deleteHabit)}
          />
        </>
      }
    >
      <HabitFields habit={habit} onChange={setHabit} />
    </Sheet>
  );
}
