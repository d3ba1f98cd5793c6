import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HABIT_ICONS } from '../../components/habitIcons';
import { Chip, DateTimeField, ListGroup, Row, SectionTitle } from '../../components/ui';
import { HABIT_LABELS } from '../../constants/labels';
import { SPACING } from '../../constants/layout';
import {
  addDays,
  HABIT_TYPES,
  listDates,
  toDate,
  toLocalDate,
  type DatedHabit,
} from '../../engine';
import { formatDate, formatRelativeDay } from '../../format';
import { selectNightDate, useAppState } from '../../state';

const RECENT_DAY_COUNT = 6;

interface HabitFieldsProps {
  habit: DatedHabit;
  onChange(habit: DatedHabit): void;
}

export function HabitFields({ habit, onChange }: HabitFieldsProps): ReactElement {
  const today = useAppState(selectNightDate);
  const recentDates = listDates(addDays(today, 1 - RECENT_DAY_COUNT), RECENT_DAY_COUNT);
  return (
    <>
      <SectionTitle>What was it?</SectionTitle>
      <Row role="radiogroup" aria-label="Habit" gap={SPACING.sm} shouldWrap>
        {HABIT_TYPES.map((type) => (
          <View key={type} style={styles.typeOption}>
            <Chip
              role="radio"
              icon={HABIT_ICONS[type]}
              label={HABIT_LABELS[type]}
              isSelected={type === habit.type}
              onPress={() => onChange({ ...habit, type })}
            />
          </View>
        ))}
      </Row>
      <SectionTitle>Which day?</SectionTitle>
      <ListGroup>
        <DateTimeField
          mode="date"
          label="Date"
          valueText={formatRelativeDay(habit.date, today)}
          value={toDate(habit.date)}
          maximumDate={toDate(today)}
          onChange={(value) => onChange({ ...habit, date: toLocalDate(value) })}
        />
      </ListGroup>
      <Row role="radiogroup" aria-label="Recent days" gap={SPACING.sm} shouldWrap>
        {recentDates.map((date) => (
          <View key={date} style={styles.dateOption}>
            <Chip
              role="radio"
              label={date === today ? 'Today' : formatDate(date, 'shortWeekdayDay')}
              accessibleName={formatRelativeDay(date, today)}
              isSelected={date === habit.date}
              onPress={() => onChange({ ...habit, date })}
            />
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  typeOption: { flexGrow: 1, minWidth: '48%' },
  dateOption: { flexGrow: 1, minWidth: '31%' },
});
