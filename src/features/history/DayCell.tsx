import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayMarker } from './DayMarker';
import { describeDay } from './descriptions';
import type { HistoryDay } from './historyDays';
import { Drop } from '../../components/Drop';
import { Row, Text, Touchable, usePalette } from '../../components/ui';
import { RADII } from '../../constants/layout';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import type { LocalDate } from '../../engine';
import { formatDate } from '../../format';

function DayNumber({ date, isSelected }: { date: LocalDate; isSelected?: boolean }): ReactElement {
  return (
    <Text
      variant={isSelected ? 'captionStrong' : 'caption'}
      tone={isSelected ? 'text' : 'secondaryText'}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {formatDate(date, 'day')}
    </Text>
  );
}

/** A day that is still to come, or with a `date` of `null`, one outside the month. */
export function InactiveDayCell({ date }: { date: LocalDate | null }): ReactElement {
  return (
    <View aria-hidden style={styles.cell}>
      {date !== null && <DayNumber date={date} />}
    </View>
  );
}

interface DayCellProps {
  day: HistoryDay;
  isSelected: boolean;
  onSelect(date: LocalDate): void;
}

export function DayCell({ day, isSelected, onSelect }: DayCellProps): ReactElement {
  const { accent, card, inset, secondaryText } = usePalette();
  const { date, level, drops, habits, check } = day;
  return (
    <Touchable
      role="radio"
      aria-label={describeDay(day)}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        styles.selectableCell,
        { borderColor: isSelected ? accent : card },
        drops !== null && { backgroundColor: inset },
      ]}
    >
      <DayNumber date={date} isSelected={isSelected} />
      {drops === null && level !== null && <Drop width={12} color={secondaryText} isOutlined />}
      {drops !== null && (
        <Row gap={3}>
          {drops > 0 && <Drop width={8} color={accent} />}
          <Text
            variant="captionStrong"
            tone={drops > 0 ? 'accent' : 'secondaryText'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.drops}
          >
            {drops}
          </Text>
        </Row>
      )}
      <Row gap={4} style={styles.markers}>
        {habits.length > 0 && <DayMarker kind="habit" />}
        {check && <DayMarker kind="check" />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 2,
    paddingBottom: 8,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.tile,
  },
  selectableCell: { minHeight: 52, paddingBottom: 12 },
  drops: { lineHeight: 16 },
  markers: { position: 'absolute', bottom: 4, height: 6, width: '100%', justifyContent: 'center' },
});
