import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

/** Below the distance at which a scroll view takes the touch: 8 dp on Android, 10 pt on iOS. */
const SCRUB_DISTANCE = 5;
const SCROLL_DISTANCE = 8;

/** For a pushed screen with a chart. From iOS 26, a drag to the right anywhere would go back. */
export const CHART_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

interface ScrubAreaProps extends PropsWithChildren {
  onScrub(x: number): void;
}

/** Reports the x of a tap or a horizontal drag, and leaves a vertical drag to the scroll view. */
export function ScrubArea({ onScrub, children }: ScrubAreaProps): ReactElement {
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_DISTANCE, SCRUB_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onUpdate(({ x }) => onScrub(x));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SCROLL_DISTANCE)
    .onStart(({ x }) => onScrub(x));
  return (
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { width: '100%' } });
