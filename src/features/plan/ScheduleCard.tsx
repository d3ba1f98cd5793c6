import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScheduleRow } from './ScheduleRow';
import { selectRequiredDrops, selectSchedule, type ScheduleNight } from './selectSchedule';
import { Card, CardHeader, Divider, TextButton } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { formatCount } from '../../format';
import { selectBottle, selectNightDate, useAppState, type AppState } from '../../state';

/** Nights that stay visible on each side of tonight. */
const NEARBY_NIGHT_COUNT = 3;
/** Nights that stay visible at the end of the plan. */
const FINAL_NIGHT_COUNT = 7;
const MIN_COLLAPSED_NIGHT_COUNT = 3;

function selectBottleText(state: AppState): string | undefined {
  const requiredDrops = selectRequiredDrops(state);
  const { remainingDrops } = selectBottle(state);
  if (requiredDrops === 0 || requiredDrops > remainingDrops) return undefined;
  return `Your bottle will last: this uses ${requiredDrops} of its ${formatCount(remainingDrops, 'drop')}`;
}

function renderRows(nights: readonly ScheduleNight[]): ReactElement[] {
  return nights.map((night) => <ScheduleRow key={night.date} night={night} />);
}

interface CollapsibleRowsProps {
  nights: readonly ScheduleNight[];
  noun: string;
}

function CollapsibleRows({ nights, noun }: CollapsibleRowsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (isExpanded || nights.length < MIN_COLLAPSED_NIGHT_COUNT) return <>{renderRows(nights)}</>;
  return (
    <>
      <Divider />
      <TextButton
        label={`Show ${formatCount(nights.length, noun)}`}
        onPress={() => setIsExpanded(true)}
      />
    </>
  );
}

export function ScheduleCard(): ReactElement {
  const nights = useAppState(selectSchedule);
  const nightDate = useAppState(selectNightDate);
  const bottleText = useAppState(selectBottleText);
  const tonightIndex = nights.filter(({ date }) => date < nightDate).length;
  const finalIndex = Math.max(tonightIndex, nights.length - FINAL_NIGHT_COUNT);
  const nearbyIndex = Math.max(0, tonightIndex - NEARBY_NIGHT_COUNT);
  const laterIndex = Math.min(finalIndex, tonightIndex + NEARBY_NIGHT_COUNT + 1);
  return (
    <Card style={styles.card}>
      <CardHeader title="Night by night" subtitle={bottleText} />
      <View>
        <CollapsibleRows nights={nights.slice(0, nearbyIndex)} noun="earlier night" />
        {renderRows(nights.slice(nearbyIndex, laterIndex))}
        <CollapsibleRows nights={nights.slice(laterIndex, finalIndex)} noun="more night" />
        {renderRows(nights.slice(finalIndex))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: SPACING.xs } });
