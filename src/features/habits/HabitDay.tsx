import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { describeFade } from './describeFade';
import { HABIT_ICONS } from '../../components/habitIcons';
import { ListGroup, ListRow } from '../../components/ui';
import { HABIT_LABELS } from '../../constants/labels';
import type { LocalDate } from '../../engine';
import { formatRelativeDay } from '../../format';
import { useServices } from '../../services/ServicesContext';
import { selectNightDate, useAppState, type HabitEvent } from '../../state';

interface HabitDayProps {
  date: LocalDate;
  events: readonly HabitEvent[];
}

export function HabitDay({ date, events }: HabitDayProps): ReactElement {
  const { health } = useServices();
  const today = useAppState(selectNightDate);
  return (
    <ListGroup title={formatRelativeDay(date, today)}>
      {events.map(({ id, type, source }) => (
        <ListRow
          key={id}
          icon={HABIT_ICONS[type]}
          title={HABIT_LABELS[type]}
          subtitle={
            source === 'health'
              ? `From ${health.storeName} · ${describeFade(type)}`
              : describeFade(type)
          }
          onPress={() => router.navigate({ pathname: '/habit', params: { habitId: id } })}
        />
      ))}
    </ListGroup>
  );
}
