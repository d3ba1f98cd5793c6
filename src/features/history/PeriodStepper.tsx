import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, IconButton, Row, Text, Touchable } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { COMPACT_FONT_SCALE } from '../../constants/typography';

interface PeriodStepperProps {
  unit: 'month' | 'year';
  title: string;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(difference: number): void;
  /** Switches between the days of a month and the months of a year. */
  onToggle(): void;
}

export function PeriodStepper({
  unit,
  title,
  hasPrevious,
  hasNext,
  onStep,
  onToggle,
}: PeriodStepperProps): ReactElement {
  const isMonth = unit === 'month';
  return (
    <Row gap={0} style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <Touchable
        aria-label={`${title}, ${isMonth ? 'choose a month' : 'back to the calendar'}`}
        onPress={onToggle}
        style={styles.toggle}
      >
        <Text
          variant="heading"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <Icon name={isMonth ? 'chevron-down' : 'chevron-up'} size={16} tone="accent" />
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingHorizontal: SPACING.xs },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
