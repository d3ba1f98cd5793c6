import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { goBack } from './navigation';
import { usePalette } from './palette';
import { Row, RowFill } from './Row';
import { Text } from './Text';
import { ToastOutlet } from './ToastOutlet';
import { useEasedValue } from './useEasedValue';
import { BACKDROP_COLOR } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';

const ENTRY_OFFSET = 120;
const DISMISS_DISTANCE = 100;

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** The sheet's buttons. They stay visible while the content scrolls. */
  footer?: ReactNode;
}

/** The body of a route in `app/(sheets)`. The backdrop, Close and a downward drag dismiss it. */
export function Sheet({ title, subtitle, footer, children }: SheetProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const offset = useEasedValue(0, ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) =>
      event.translationY > DISMISS_DISTANCE ? goBack() : offset.set(withTiming(0)),
    );

  return (
    <GestureHandlerRootView style={styles.backdrop}>
      <StatusBar style="light" />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        collapsable={false}
        onAccessibilityEscape={goBack}
        style={styles.fill}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={goBack}
          style={[styles.fill, { minHeight: insets.top + SPACING.md }]}
        />
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[
            styles.sheet,
            {
              backgroundColor: palette.background,
              borderColor: palette.border,
              paddingBottom: insets.bottom + SPACING.md,
            },
            offsetStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View style={styles.header}>
              <View style={[styles.handle, { backgroundColor: palette.border }]} />
              <Row>
                <RowFill>
                  <Text role="heading" variant="title" style={styles.title}>
                    {title}
                  </Text>
                </RowFill>
                <IconButton icon="close" label="Close" onPress={goBack} />
              </Row>
            </View>
          </GestureDetector>
          <View style={styles.body}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {subtitle !== undefined && <Text tone="secondaryText">{subtitle}</Text>}
              {children}
            </ScrollView>
            <ToastOutlet isErrorOnly />
          </View>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: BACKDROP_COLOR },
  sheet: {
    flexShrink: 1,
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
  },
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  handle: { alignSelf: 'center', width: 40, height: 5, borderRadius: RADII.pill },
  title: { fontSize: 24, lineHeight: 30 },
  body: { flexShrink: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
});
