import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AddHabitButtons } from './AddHabitButtons';
import { HabitDay } from './HabitDay';
import { HealthRow } from '../../components/HealthRow';
import { EmptyState, ListGroup, ListRow, StackScreen } from '../../components/ui';
import { createSelector, selectHabitsByDate, selectHealthStatus, useAppState } from '../../state';

const selectHabitDays = createSelector([selectHabitsByDate], (eventsByDate) =>
  Array.from(eventsByDate, ([date, events]) => ({ date, events })),
);

export function HabitsScreen(): ReactElement {
  const days = useAppState(selectHabitDays);
  const healthStatus = useAppState(selectHealthStatus);
  return (
    <StackScreen
      overline="What fades it"
      title="Habits"
      hero={<AddHabitButtons />}
      list={{
        data: days,
        keyExtractor: ({ date }) => date,
        renderItem: ({ item }) => <HabitDay {...item} />,
      }}
    >
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title="Add for an earlier day"
          onPress={() => router.navigate('/habit')}
        />
        <HealthRow status={healthStatus} />
      </ListGroup>
      {days.length === 0 && (
        <EmptyState
          icon="water-outline"
          title="No habits yet"
          message="Had a hot shower or a swim? Tap it above, and tonight’s count will allow for it."
        />
      )}
    </StackScreen>
  );
}
