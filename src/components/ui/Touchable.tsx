import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MIN_TOUCH_SIZE } from '../../constants/layout';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESS_TIMING = { duration: 90 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** The base of every control: it has a name, a 44 pt target and press feedback. */
export function Touchable({
  style,
  // Android keeps a view disabled when its state changes from `true` to `undefined`.
  disabled = false,
  onPress,
  ...props
}: TouchableProps): ReactElement {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      onPressIn={() => scale.set(withTiming(PRESSED_SCALE, PRESS_TIMING))}
      onPressOut={() => scale.set(withTiming(1, PRESS_TIMING))}
      style={[styles.target, style, disabled && styles.disabled, scaleStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.45 },
});
