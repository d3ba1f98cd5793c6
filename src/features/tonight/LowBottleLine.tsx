import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { formatCount } from '../../format';
import { selectBottle, selectTonight, useAppState, type AppState } from '../../state';

function selectLowBottleMessage(state: AppState): string | null {
  const { status, remainingDrops, daysToEmpty } = selectBottle(state);
  const { log, recommendation } = selectTonight(state);
  if (status === 'empty') return 'Your bottle is empty';
  if (!log && remainingDrops < recommendation.drops) {
    return `About ${formatCount(remainingDrops, 'drop')} left, not enough for tonight`;
  }
  if (status === 'ok') return null;
  return daysToEmpty
    ? `About ${formatCount(daysToEmpty, 'day')} left in your bottle`
    : 'Your bottle is nearly empty';
}

export function LowBottleLine(): ReactElement | null {
  const message = useAppState(selectLowBottleMessage);
  if (message === null) return null;
  return (
    <Touchable aria-label={message} onPress={() => router.navigate('/bottle')} style={styles.line}>
      <Icon name="water-outline" size={16} tone="warning" />
      <Text variant="captionStrong" tone="warning" style={styles.label}>
        {message}
      </Text>
      <Icon name="chevron-forward" size={14} tone="warning" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginVertical: -SPACING.md,
  },
  label: { flexShrink: 1 },
});
