import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getYear, listMonths, type Month, type MonthRange } from './months';
import { PeriodStepper } from './PeriodStepper';
import { Chip, Text } from '../../components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { formatDate } from '../../format';

interface MonthPickerProps {
  value: Month;
  range: MonthRange;
  onChange(month: Month): void;
  onClose(): void;
}

export function MonthPicker({ value, range, onChange, onClose }: MonthPickerProps): ReactElement {
  const [year, setYear] = useState(getYear(value));
  return (
    <>
      <PeriodStepper
        unit="year"
        title={String(year)}
        hasPrevious={year > getYear(range.firstMonth)}
        hasNext={year < getYear(range.lastMonth)}
        onStep={(difference) => setYear(year + difference)}
        onToggle={onClose}
      />
      <View role="radiogroup" aria-label="Month" style={styles.grid}>
        {listMonths(year).map((month) => (
          <View key={month} style={styles.cell}>
            {month >= range.firstMonth && month <= range.lastMonth ? (
              <Chip
                role="radio"
                label={formatDate(month, 'shortMonth')}
                accessibleName={formatDate(month, 'month')}
                isSelected={month === value}
                onPress={() => onChange(month)}
              />
            ) : (
              <Text aria-hidden variant="caption" tone="secondaryText" align="center">
                {formatDate(month, 'shortMonth')}
              </Text>
            )}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '33.3%',
    minHeight: MIN_TOUCH_SIZE + 2 * SPACING.xs,
    justifyContent: 'center',
    padding: SPACING.xs,
  },
});
