import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, CardHeader, Row, Text, usePalette } from '../../components/ui';
import { RADII, SPACING } from '../../constants/layout';
import { estimateDaysToEmpty } from '../../engine';
import {
  createSelector,
  selectBottle,
  selectNightDate,
  selectNightLogs,
  useAppState,
} from '../../state';

const selectFullBottleDays = createSelector(
  [(state) => selectBottle(state).bottle.capacityDrops, selectNightLogs, selectNightDate],
  estimateDaysToEmpty,
);

function Statistic({ value, label }: { value?: string; label: string }): ReactElement {
  return (
    <View
      accessible
      aria-label={value ? `${value} ${label}` : `${label}, not known yet`}
      role="group"
      style={[styles.statistic, { backgroundColor: usePalette().background }]}
    >
      <Text variant="title">{value ?? '–'}</Text>
      <Text variant="caption" tone="secondaryText">
        {label}
      </Text>
    </View>
  );
}

export function UsageCard(): ReactElement {
  const { usageRate } = useAppState(selectBottle);
  const fullBottleDays = useAppState(selectFullBottleDays);
  return (
    <Card>
      <CardHeader
        title="Your pace"
        subtitle={
          usageRate === null ? 'Needs three logged nights in two weeks' : 'From the last two weeks'
        }
      />
      <Row shouldWrap style={styles.statistics}>
        <Statistic value={usageRate?.toFixed(1)} label="drops a night" />
        <Statistic
          value={fullBottleDays?.toString()}
          label={fullBottleDays === 1 ? 'day a bottle' : 'days a bottle'}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  statistics: { alignItems: 'stretch' },
  statistic: { flexGrow: 1, minWidth: '45%', padding: SPACING.md, borderRadius: RADII.tile },
});
