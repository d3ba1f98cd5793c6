import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { EASE_DURATION_MS } from '../../constants/layout';

/** Eases from `initialValue` to `value`, and again on each change. Reduce Motion skips the easing. */
export function useEasedValue(value: number, initialValue = 0): SharedValue<number> {
  const easedValue = useSharedValue(initialValue);
  useEffect(() => {
    easedValue.set(
      withTiming(value, { duration: EASE_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [easedValue, value]);
  return easedValue;
}
