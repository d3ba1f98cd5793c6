import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HistoryDay } from './historyDays';
import { MonthChart } from './MonthChart';
import type { Month } from './months';
import { Card, CardHeader, Divider, Row, Text } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { formatCount, formatDate } from '../../format';
import { useFontScale } from '../../hooks/useFontScale';

const TOTAL_WIDTH = 52;

function Total({ count, noun }: { count: number; noun: string }): ReactElement {
  const flexBasis = TOTAL_WIDTH * useFontScale();
  return (
    <View
      accessible
      role="group"
      aria-label={formatCount(count, noun)}
      style={[styles.total, { flexBasis }]}
    >
      <Text variant="heading">{count}</Text>
      <Text variant="caption" tone="secondaryText">
        {count === 1 ? noun : `${noun}s`}
      </Text>
    </View>
  );
}

interface MonthSummaryCardProps {
  month: Month;
  days: readonly HistoryDay[];
}

export function MonthSummaryCard({ month, days }: MonthSummaryCardProps): ReactElement {
  return (
    <Card>
      <CardHeader
        title="Your month"
        subtitle={`Colour and totals for ${formatDate(month, 'month')}`}
      />
      <MonthChart days={days} />
      <Divider />
      <Row gap={SPACING.sm} shouldWrap>
        <Total noun="drop" count={days.reduce((sum, { drops }) => sum + (drops ?? 0), 0)} />
        <Total noun="night" count={days.filter(({ drops }) => drops !== null).length} />
        <Total noun="habit" count={days.flatMap(({ habits }) => habits).length} />
        <Total noun="check" count={days.filter(({ check }) => check !== null).length} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, alignItems: 'center' } });
