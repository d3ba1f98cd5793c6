import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { DayGrid, MIN_GRID_WIDTH, type DayGridProps } from './DayGrid';
import { selectMonthRange } from './historyDays';
import { MonthPicker } from './MonthPicker';
import { getMonth, shiftMonth, type Month } from './months';
import { PeriodStepper } from './PeriodStepper';
import { Card, useAnnouncement } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { formatDate } from '../../format';
import { selectNightDate, useAppState } from '../../state';

export function CalendarCard(props: DayGridProps): ReactElement {
  const range = useAppState(selectMonthRange);
  const nightDate = useAppState(selectNightDate);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const month = getMonth(props.selectedDate);
  const title = formatDate(month, 'month');
  useAnnouncement(title);

  function showMonth(nextMonth: Month): void {
    props.onSelect(nextMonth === range.lastMonth ? nightDate : nextMonth);
    setIsPickerOpen(false);
  }

  return (
    <Card style={styles.card}>
      {isPickerOpen ? (
        <MonthPicker
          value={month}
          range={range}
          onChange={showMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : (
        <>
          <PeriodStepper
            unit="month"
            title={title}
            hasPrevious={month > range.firstMonth}
            hasNext={month < range.lastMonth}
            onStep={(difference) => showMonth(shiftMonth(month, difference))}
            onToggle={() => setIsPickerOpen(true)}
          />
          <DayGrid {...props} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the card extends into the screen's padding, to keep each day 44 pt wide.
  card: {
    alignSelf: 'center',
    width: '100%',
    minWidth: MIN_GRID_WIDTH + SPACING.xs,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
});
