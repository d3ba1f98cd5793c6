import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDeliveryDate, formatInterval, STATUS_LABELS } from './subscriptionText';
import { Badge, Card, Row, Text, type IconName } from '../../../components/ui';
import { SPACING } from '../../../constants/layout';
import { countDaysBetween, type LocalDate } from '../../../engine';
import { selectNightDate, useAppState, type DeliveryCache } from '../../../state';

const STATUS_ICONS: Record<DeliveryCache['status'], IconName> = {
  active: 'checkmark-circle-outline',
  paused: 'pause-circle-outline',
  cancelled: 'close-circle-outline',
};

function describeSchedule(
  { status, nextDelivery, intervalDays }: DeliveryCache,
  today: LocalDate,
): string {
  if (status === 'cancelled') return 'You can still order single bottles';
  if (!nextDelivery) return 'Nothing is sent until you resume';
  const dayCount = countDaysBetween(today, nextDelivery);
  const delayText = ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`;
  return `${delayText}, then ${formatInterval(intervalDays)}`;
}

export function SubscriptionHero({ subscription }: { subscription: DeliveryCache }): ReactElement {
  const today = useAppState(selectNightDate);
  const { status, nextDelivery } = subscription;
  return (
    <Card accessible style={styles.card}>
      <Row shouldWrap gap={SPACING.sm} style={styles.header}>
        <Text variant="overline">Next delivery</Text>
        <Badge label={STATUS_LABELS[status]} icon={STATUS_ICONS[status]} tone="accent" />
      </Row>
      <View>
        <Text variant="title" style={styles.date}>
          {nextDelivery ? formatDeliveryDate(nextDelivery, today) : 'None due'}
        </Text>
        <Text>{describeSchedule(subscription, today)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, marginTop: SPACING.lg },
  header: { justifyContent: 'space-between' },
  date: { fontSize: 24, lineHeight: 32 },
});
