import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACTION_TEXTS } from './actionText';
import { DeliveryTimeline } from './DeliveryTimeline';
import { formatDeliveryDate } from './subscriptionText';
import { useSubscriptionChanger } from './useSubscriptionChanger';
import { useWebAccountOpener } from './useWebAccountOpener';
import { Badge, Button, Card, Row, Text, TextButton } from '../../../components/ui';
import { SPACING } from '../../../constants/layout';
import type { DeliveryMatch, DeliveryMatchStatus } from '../../../engine';
import { formatCount } from '../../../format';
import {
  selectBottle,
  selectCanChangeSubscription,
  selectNightDate,
  selectReorderDate,
  selectRunningAction,
  selectSuggestedAction,
  useAppState,
  type DeliveryCache,
  type DeliverySchedule,
} from '../../../state';

const MATCH_BADGES: Record<DeliveryMatchStatus, ComponentProps<typeof Badge>> = {
  ok: { label: 'On track', icon: 'checkmark-circle-outline', tone: 'success' },
  tooEarly: { label: 'Too early', icon: 'time-outline', tone: 'warning' },
  tooLate: { label: 'Too late', icon: 'alert-circle-outline', tone: 'error' },
};

function describeMatch(match: DeliveryMatch | null, remainingDrops: number): string {
  if (remainingDrops === 0) return 'This bottle is already empty.';
  if (!match) return 'After a few nights of drops, you’ll see whether this date suits your pace.';
  if (match.daysWithoutDrops > 0) {
    return `This bottle runs out about ${formatCount(match.daysWithoutDrops, 'day')} before it arrives.`;
  }
  if (match.daysLeftAtDelivery === 0) return 'It arrives just as this bottle runs out.';
  return `At your pace of the last two weeks, you’ll still have about ${formatCount(match.daysLeftAtDelivery, 'day')} of drops when it arrives.`;
}

interface NextDeliveryCardProps {
  subscription: DeliveryCache;
  schedule: DeliverySchedule;
}

export function NextDeliveryCard({ subscription, schedule }: NextDeliveryCardProps): ReactElement {
  const today = useAppState(selectNightDate);
  const { daysToEmpty, remainingDrops } = useAppState(selectBottle);
  const hasReordered = useAppState(selectReorderDate) !== null;
  const action = useAppState(selectSuggestedAction);
  const runningAction = useAppState(selectRunningAction);
  const canChange = useAppState(selectCanChangeSubscription);
  const changeSubscription = useSubscriptionChanger(subscription);
  const openWebAccount = useWebAccountOpener();
  const { date, match } = schedule.next;
  const isGapCovered = hasReordered && match?.status === 'tooLate';
  const isSkipTooLate = action === 'skip' && schedule.following.match?.status === 'tooLate';

  return (
    <Card>
      <Row gap={SPACING.sm} shouldWrap style={styles.header}>
        <View accessible style={styles.title}>
          <Text variant="overline" tone="secondaryText">
            Next delivery
          </Text>
          <Text variant="heading">{formatDeliveryDate(date, today)}</Text>
        </View>
        {match && !isGapCovered && <Badge {...MATCH_BADGES[match.status]} />}
      </Row>
      {match && daysToEmpty !== null && (
        <DeliveryTimeline daysToDelivery={match.daysToDelivery} daysToEmpty={daysToEmpty} />
      )}
      <Text tone="secondaryText">
        {describeMatch(match, remainingDrops)}
        {isGapCovered && ' Your extra bottle should cover the gap.'}
        {isSkipTooLate && ' That won’t last until the one after.'}
      </Text>
      {action && (
        <Button
          label={ACTION_TEXTS[action].label}
          variant={isSkipTooLate ? 'secondary' : 'primary'}
          isDisabled={!canChange}
          isLoading={action === runningAction}
          onPress={() => changeSubscription(action)}
        />
      )}
      {isSkipTooLate && <TextButton label="Change the timing instead" onPress={openWebAccount} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
