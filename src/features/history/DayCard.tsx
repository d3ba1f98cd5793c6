import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { describeNight } from './descriptions';
import type { HistoryDay } from './historyDays';
import { HABIT_ICONS } from '../../components/habitIcons';
import { Card, CardHeader, IconButton, List, ListRow, Text } from '../../components/ui';
import { HABIT_LABELS } from '../../constants/labels';
import { SPACING } from '../../constants/layout';
import { BACKFILL_NIGHT_COUNT } from '../../engine';
import { formatLevel, formatRelativeDay } from '../../format';
import { useActionRunner, type Confirmation } from '../../hooks/useActionRunner';
import { useNightRoute } from '../../hooks/useNightRoute';
import { selectNightDate, useActions, useAppState, type LevelCheck } from '../../state';

function NightRow({ day: { date, drops } }: { day: HistoryDay }): ReactElement {
  const route = useNightRoute(date);
  const actionText = drops === null ? 'Add this night' : 'Correct or delete';
  return (
    <ListRow
      icon="moon-outline"
      title={describeNight(drops)}
      subtitle={route ? actionText : `Only the last ${BACKFILL_NIGHT_COUNT} nights can be added`}
      onPress={route ? () => router.navigate(route) : undefined}
    />
  );
}

function LevelCheckRow({ check }: { check: LevelCheck }): ReactElement {
  const { deleteLevelCheck } = useActions();
  const runAction = useActionRunner();

  async function deleteCheck(): Promise<Confirmation> {
    return { message: 'Mirror check deleted', undo: await deleteLevelCheck(check.date) };
  }

  const causeText = check.isExternal ? ', after another tan or a remover' : '';
  return (
    <ListRow
      icon="eye-outline"
      title="Mirror check"
      subtitle={`You saw ${formatLevel(check.level)}${causeText}`}
      trailing={
        <IconButton
          icon="trash-outline"
          label="Delete mirror check"
          onPress={() => runAction(deleteCheck)}
        />
      }
    />
  );
}

export function DayCard({ day }: { day: HistoryDay }): ReactElement {
  const nightDate = useAppState(selectNightDate);
  return (
    <Card style={styles.card}>
      <CardHeader
        title={formatRelativeDay(day.date, nightDate)}
        trailing={
          day.level !== null && (
            <Text variant="caption" tone="secondaryText">
              Colour {formatLevel(day.level)}
            </Text>
          )
        }
      />
      <List>
        <NightRow day={day} />
        {day.check && <LevelCheckRow check={day.check} />}
        {day.habits.map(({ id, type, source }) => (
          <ListRow
            key={id}
            icon={HABIT_ICONS[type]}
            title={HABIT_LABELS[type]}
            subtitle={source === 'health' ? 'From your workouts' : undefined}
          />
        ))}
      </List>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: SPACING.xs } });
