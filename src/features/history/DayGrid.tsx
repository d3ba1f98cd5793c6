import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayCell, InactiveDayCell } from './DayCell';
import { DayMarker } from './DayMarker';
import type { HistoryDay } from './historyDays';
import { getMonth, listWeeks } from './months';
import { Drop } from '../../components/Drop';
import { Row, Text, usePalette } from '../../components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import type { LocalDate } from '../../engine';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export const MIN_GRID_WIDTH = WEEKDAYS.length * MIN_TOUCH_SIZE;

function LegendEntry({ symbol, label }: { symbol: ReactNode; label: string }): ReactElement {
  return (
    <Row gap={6}>
      {symbol}
      <Text variant="caption" tone="secondaryText">
        {label}
      </Text>
    </Row>
  );
}

export interface DayGridProps {
  /** The selectable days of the month of `selectedDate`. */
  days: readonly HistoryDay[];
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

export function DayGrid({ days, selectedDate, onSelect }: DayGridProps): ReactElement {
  const { accent } = usePalette();

  // Keys are positions, so that a change of month reuses the mounted cells.
  function renderCell(date: LocalDate | null, index: number): ReactElement {
    const day = days.find((candidate) => candidate.date === date);
    if (!day) return <InactiveDayCell key={index} date={date} />;
    return <DayCell key={index} day={day} isSelected={date === selectedDate} onSelect={onSelect} />;
  }

  return (
    <View style={styles.grid}>
      <Row aria-hidden gap={0}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="captionStrong"
            tone="secondaryText"
            align="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.weekday}
          >
            {weekday}
          </Text>
        ))}
      </Row>
      <View role="radiogroup" aria-label="Day">
        {listWeeks(getMonth(selectedDate)).map((week, index) => (
          <View key={index} style={styles.week}>
            {week.map(renderCell)}
          </View>
        ))}
      </View>
      <Row aria-hidden gap={SPACING.lg} shouldWrap style={styles.legend}>
        <LegendEntry symbol={<Drop width={8} color={accent} />} label="Drops" />
        <LegendEntry symbol={<DayMarker kind="habit" />} label="Habits" />
        <LegendEntry symbol={<DayMarker kind="check" />} label="Mirror check" />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', width: '100%', minWidth: MIN_GRID_WIDTH, gap: SPACING.xs },
  weekday: { flex: 1 },
  week: { flexDirection: 'row' },
  legend: { justifyContent: 'center', marginTop: SPACING.xs },
});
