import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LevelChart } from '../../components/LevelChart';
import { SPACING } from '../../constants/layout';
import { addDays, countDaysBetween, type LocalDate } from '../../engine';
import { formatDate, formatLevel } from '../../format';
import type { PlanSummary } from '../../state';

interface PlanChartProps {
  plan: PlanSummary;
  nightDate: LocalDate;
}

export function PlanChart({ plan, nightDate }: PlanChartProps): ReactElement {
  const { levels, eventLevel } = plan;
  const eventIndex = countDaysBetween(nightDate, plan.eventDate);
  const [selectedIndex, setSelectedIndex] = useState(eventIndex);
  const selectedDate = addDays(nightDate, selectedIndex);
  const levelText = formatLevel(levels[selectedIndex] ?? 0);
  const isPeak = selectedIndex === eventIndex && eventLevel >= (levels[eventIndex - 1] ?? 0);
  return (
    <View style={styles.chart}>
      <LevelChart
        summary={`Your planned colour, from ${formatLevel(levels[0] ?? 0)} today to ${formatLevel(eventLevel)} on your day`}
        levels={levels}
        hasGrid={false}
        axisLabels={[
          { index: 0, text: 'Today' },
          { index: eventIndex, text: 'Your day' },
        ]}
        selection={{
          index: selectedIndex,
          text: isPeak
            ? `Peak ${levelText}`
            : `${formatDate(selectedDate, 'shortFull')} · ${levelText}`,
          spokenText: `${formatDate(selectedDate)}, colour ${levelText}`,
        }}
        onSelect={setSelectedIndex}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chart: { marginTop: SPACING.sm, marginBottom: -SPACING.xs } });
