import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ScheduleNight } from './selectSchedule';
import { Drop } from '../../components/Drop';
import { Divider, Icon, Row, RowFill, Text, Touchable, usePalette } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import type { LocalDate } from '../../engine';
import { formatCount, formatDate, formatRelativeNight } from '../../format';
import { useNightRoute } from '../../hooks/useNightRoute';
import { selectNightDate, useAppState } from '../../state';

const DATE_WIDTH = 100;
/** In a narrower window, relative to the font scale, the note moves below the date. */
const MIN_COLUMN_LAYOUT_WIDTH = 360;

function formatRowDate(date: LocalDate, nightDate: LocalDate): string {
  if (date === nightDate) return 'Tonight';
  const isCurrentMonth = date.slice(0, 7) === nightDate.slice(0, 7);
  return formatDate(date, isCurrentMonth ? 'shortWeekdayDay' : 'shortFull');
}

function describeAmount({ status, drops }: ScheduleNight): string {
  if (status === 'missed') return 'Missed';
  return drops === 0 ? 'Rest' : formatCount(drops, 'drop');
}

function Amount({ night }: { night: ScheduleNight }): ReactElement {
  const { accent } = usePalette();
  const { status, drops } = night;
  return (
    <Row gap={6}>
      {status === 'logged' && <Icon name="checkmark-circle" size={18} tone="success" />}
      {status === 'missed' || drops === 0 ? (
        <Text variant="caption" tone={status === 'missed' ? 'warning' : 'secondaryText'}>
          {describeAmount(night)}
        </Text>
      ) : (
        <>
          <Text variant="heading">{drops}</Text>
          <Drop width={10} color={accent} />
        </>
      )}
    </Row>
  );
}

/** One night of the schedule. A night that can be corrected or added opens its sheet. */
export function ScheduleRow({ night }: { night: ScheduleNight }): ReactElement {
  const { date, note, isKeyStep } = night;
  const nightDate = useAppState(selectNightDate);
  const route = useNightRoute(date);
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= MIN_COLUMN_LAYOUT_WIDTH;
  const label = `${formatRelativeNight(date, nightDate)}: ${describeAmount(night)}. ${note}`;
  const content = (
    <>
      <RowFill style={hasColumns && styles.columns}>
        <Text
          variant="bodyStrong"
          tone={date < nightDate ? 'secondaryText' : 'text'}
          style={hasColumns && { width: DATE_WIDTH * fontScale }}
        >
          {formatRowDate(date, nightDate)}
        </Text>
        <Text
          variant={isKeyStep ? 'captionStrong' : 'caption'}
          tone={isKeyStep ? 'accent' : 'secondaryText'}
          style={styles.note}
        >
          {note}
        </Text>
      </RowFill>
      <Amount night={night} />
      {route && night.status === 'missed' && (
        <Icon name="add-circle-outline" size={18} tone="warning" />
      )}
    </>
  );
  return (
    <>
      <Divider />
      {route ? (
        <Touchable aria-label={label} onPress={() => router.navigate(route)} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={styles.row}>
          {content}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 6,
  },
  columns: { flexDirection: 'row', alignItems: 'center' },
  note: { flexShrink: 1 },
});
