import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Drop } from './Drop';
import { IconButton, Row, Text, usePalette } from './ui';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/layout';
import { MAX_DROPS } from '../engine';
import { formatCount } from '../format';
import { useServices } from '../services/ServicesContext';

const BUTTON_SIZE = 52;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface DropStepperProps {
  drops: number;
  onChange(drops: number): void;
}

/** A drop count from 0 to `MAX_DROPS`. A screen reader adjusts it by swiping on the number. */
export function DropStepper({ drops, onChange }: DropStepperProps): ReactElement {
  const palette = usePalette();
  const { haptics } = useServices();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function changeDrops(difference: number): void {
    const nextDrops = drops + difference;
    if (nextDrops < 0 || nextDrops > MAX_DROPS) return;
    haptics.signalSelection();
    scale.set(withSequence(withTiming(0.88, { duration: 40 }), withSpring(1)));
    onChange(nextDrops);
  }

  return (
    <View style={styles.stepper}>
      <Row style={styles.controls}>
        <IconButton
          icon="remove"
          label="One drop fewer"
          size={BUTTON_SIZE}
          isDisabled={drops === 0}
          onPress={() => changeDrops(-1)}
        />
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Drops"
          aria-valuemin={0}
          aria-valuemax={MAX_DROPS}
          aria-valuenow={drops}
          aria-valuetext={formatCount(drops, 'drop')}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            changeDrops(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
          style={styles.value}
        >
          <Animated.View style={scaleStyle}>
            <Text variant="display">{drops}</Text>
          </Animated.View>
          <Text variant="overline" tone="secondaryText" style={styles.unit}>
            {drops === 1 ? 'drop' : 'drops'}
          </Text>
        </View>
        <IconButton
          icon="add"
          label="One drop more"
          size={BUTTON_SIZE}
          isDisabled={drops === MAX_DROPS}
          onPress={() => changeDrops(1)}
        />
      </Row>
      <Row gap={7}>
        {Array.from({ length: MAX_DROPS }, (_, index) => (
          <Drop key={index} width={11} color={index < drops ? palette.accent : palette.border} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { alignItems: 'center', gap: SPACING.sm },
  controls: { width: '100%', maxWidth: 306, gap: 0, justifyContent: 'space-between' },
  value: { minWidth: MIN_TOUCH_SIZE, alignItems: 'center' },
  unit: { marginTop: -SPACING.sm },
});
