import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { describeFade } from './describeFade';
import { useHabitAdder } from './useHabitAdder';
import { HABIT_ICONS } from '../../components/habitIcons';
import { Icon, Row, Text, Touchable, usePalette } from '../../components/ui';
import { HABIT_LABELS } from '../../constants/labels';
import { RADII, SPACING } from '../../constants/layout';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import { HABIT_TYPES, type HabitType } from '../../engine';
import { useActionRunner } from '../../hooks/useActionRunner';
import { selectHabitsByDate, selectNightDate, useAppState } from '../../state';

/** One button per habit type. A tap adds an event for today. */
export function AddHabitButtons(): ReactElement {
  return (
    <View style={styles.panel}>
      <Text tone="secondaryText">Tap to add one for today.</Text>
      <Row gap={SPACING.sm} shouldWrap style={styles.grid}>
        {HABIT_TYPES.map((type) => (
          <AddHabitButton key={type} type={type} />
        ))}
      </Row>
    </View>
  );
}

function AddHabitButton({ type }: { type: HabitType }): ReactElement {
  const { accent, border, card } = usePalette();
  const { fontScale } = useWindowDimensions();
  const addHabit = useHabitAdder();
  const runAction = useActionRunner();
  const date = useAppState(selectNightDate);
  const todayEvents = useAppState(selectHabitsByDate).get(date) ?? [];
  const eventCount = todayEvents.filter((event) => event.type === type).length;

  const isAdded = eventCount > 0;
  const caption = isAdded ? `${eventCount} today` : describeFade(type);
  const tone = isAdded ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={`Add ${HABIT_LABELS[type].toLowerCase()}`}
      accessibilityHint={caption}
      onPress={() => runAction(() => addHabit({ date, type }))}
      style={[
        styles.button,
        fontScale > COMPACT_FONT_SCALE && styles.fullWidth,
        { backgroundColor: isAdded ? accent : card, borderColor: border },
      ]}
    >
      <Row style={styles.icons}>
        <Icon name={HABIT_ICONS[type]} size={24} tone={isAdded ? 'onAccent' : 'accent'} />
        <Icon name="add" tone={tone} />
      </Row>
      <Text variant="bodyStrong" tone={tone}>
        {HABIT_LABELS[type]}
      </Text>
      <Text variant="caption" tone={tone}>
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg, marginTop: SPACING.xs },
  grid: { alignItems: 'stretch' },
  button: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  fullWidth: { flexBasis: '100%' },
  icons: { justifyContent: 'space-between', marginBottom: SPACING.sm },
});
