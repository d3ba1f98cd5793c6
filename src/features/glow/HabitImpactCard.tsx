import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { HABIT_ICONS } from '../../components/habitIcons';
import { Card, CardHeader, Icon, Row, Text, useEasedValue, usePalette } from '../../components/ui';
import { HABIT_LABELS } from '../../constants/labels';
import { RADII, SPACING } from '../../constants/layout';
import { computeHabitImpacts, type HabitImpact } from '../../engine';
import { useFontScale } from '../../hooks/useFontScale';
import { createSelector, selectTanState, useAppState } from '../../state';

const LABEL_WIDTH = 82;
const VALUE_WIDTH = 44;
/** A bar is full at no less than this weekly rate, so that one hot shower looks small. */
const MIN_FULL_BAR_RATE = 0.1;

const selectHabitImpacts = createSelector([selectTanState], (tanState) =>
  computeHabitImpacts(tanState).filter(({ eventCount }) => eventCount > 0),
);

interface HabitBarProps {
  impact: HabitImpact;
  fullBarRate: number;
}

function HabitBar({ impact: { type, weeklyFadeRate }, fullBarRate }: HabitBarProps): ReactElement {
  const { accent, inset } = usePalette();
  const fontScale = useFontScale();
  const share = useEasedValue(weeklyFadeRate / fullBarRate);
  const fillStyle = useAnimatedStyle(() => ({ width: `${share.get() * 100}%` }));
  const percentText = `${Number((weeklyFadeRate * 100).toFixed(1))}%`;
  return (
    <Row
      accessible
      role="img"
      aria-label={`${HABIT_LABELS[type]}, ${percentText} extra colour lost each week`}
      gap={SPACING.sm}
      shouldWrap
    >
      <Icon name={HABIT_ICONS[type]} size={18} tone="accent" />
      <Text style={{ minWidth: LABEL_WIDTH * fontScale }}>{HABIT_LABELS[type]}</Text>
      <Row gap={SPACING.xs} style={styles.measure}>
        <View style={[styles.track, { backgroundColor: inset }]}>
          <Animated.View style={[styles.fill, { backgroundColor: accent }, fillStyle]} />
        </View>
        <Text variant="bodyStrong" align="right" style={{ minWidth: VALUE_WIDTH * fontScale }}>
          {percentText}
        </Text>
      </Row>
    </Row>
  );
}

export function HabitImpactCard(): ReactElement {
  const impacts = useAppState(selectHabitImpacts);
  const fullBarRate = Math.max(MIN_FULL_BAR_RATE, impacts[0]?.weeklyFadeRate ?? 0);
  return (
    <Card style={styles.card}>
      <CardHeader
        title="What fades it"
        subtitle={impacts.length > 0 ? 'Extra colour lost each week' : undefined}
        action={{ label: 'Habits', onPress: () => router.navigate('/habits') }}
      />
      {impacts.map((impact) => (
        <HabitBar key={impact.type} impact={impact} fullBarRate={fullBarRate} />
      ))}
      {impacts.length === 0 && (
        <Text tone="secondaryText">
          Nothing in the last two weeks. Add hot showers, gym, swims and exfoliating to see which
          takes the most colour.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  measure: { flexGrow: 1, flexBasis: 110 },
  track: { flex: 1, height: 8, borderRadius: RADII.pill },
  fill: { height: '100%', minWidth: 8, borderRadius: RADII.pill },
});
