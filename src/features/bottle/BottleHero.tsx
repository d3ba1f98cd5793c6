import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BottleIllustration } from './BottleIllustration';
import { Row, RowFill, Text } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { formatCount, formatDate } from '../../format';
import { selectBottle, useAppState, type BottleSummary } from '../../state';

const MAX_DISPLAYED_DAYS = 730;
/** Further ahead, the run-out date is given as a month. */
const MAX_EXACT_DATE_DAYS = 180;
/** On a smaller window the drawing shrinks, to keep the text and the main action in view. */
const COMPACT_WINDOW = { width: 360, height: 720 };

/** Rounds to 0% only when empty, and to 100% only when full. */
function formatPercentage(share: number): string {
  const percentage = Math.round(share * 100);
  return `${Number.isInteger(share) ? percentage : Math.min(99, Math.max(1, percentage))}%`;
}

function describeEstimate({
  status,
  usageRate,
  daysToEmpty,
  runOutDate,
}: BottleSummary): [title: string, detail: string] {
  if (status === 'empty') return ['Bottle empty', 'You can still log your nights'];
  if (usageRate === null) return ['Not enough data', 'Log three nights for a forecast'];
  if (daysToEmpty === null || runOutDate === null)
    return ['No run-out date', 'You’ve used no drops lately'];
  if (daysToEmpty === 0) return ['Nearly empty', 'Less than a usual night left'];
  if (daysToEmpty > MAX_DISPLAYED_DAYS) return ['Over two years left', 'At your recent pace'];
  const dateText =
    daysToEmpty > MAX_EXACT_DATE_DAYS
      ? `in ${formatDate(runOutDate, 'month')}`
      : `around ${formatDate(runOutDate, 'dayMonth')}`;
  return [`${formatCount(daysToEmpty, 'day')} left`, `Runs out ${dateText}`];
}

export function BottleHero(): ReactElement {
  const summary = useAppState(selectBottle);
  const [title, detail] = describeEstimate(summary);
  const { width, height, fontScale } = useWindowDimensions();
  const isCompact = width / fontScale < COMPACT_WINDOW.width || height < COMPACT_WINDOW.height;
  const { bottle, remainingDrops, remainingFraction } = summary;
  return (
    <Row gap={SPACING.xxl} style={[styles.hero, !isCompact && styles.inset]}>
      <BottleIllustration width={isCompact ? 68 : 92} remainingFraction={remainingFraction} />
      <RowFill style={styles.figures}>
        <View accessible>
          <Text variant="numeral">{remainingDrops}</Text>
          <Text tone="secondaryText">
            of {formatCount(bottle.capacityDrops, 'drop')} · {formatPercentage(remainingFraction)}
          </Text>
        </View>
        <View accessible>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" tone="secondaryText">
            {detail}
          </Text>
        </View>
      </RowFill>
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: SPACING.md },
  inset: { paddingLeft: SPACING.xl },
  figures: { gap: SPACING.md },
});
