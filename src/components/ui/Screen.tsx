import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type FlatListProps } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeroSurface } from './HeroSurface';
import { usePalette } from './palette';
import { ToastOutlet } from './ToastOutlet';
import { HERO_PALETTE, LIGHT_PALETTE } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';

/** Room at the end of the content, so that the last control can scroll clear of a toast. */
const TOAST_CLEARANCE = 76;
/** The extent of a `list` that stays mounted, in viewport heights. */
const LIST_WINDOW_SIZE = 5;

interface ScreenProps<Item> extends PropsWithChildren {
  /** A `TabHeader` or `StackHeader`. */
  header: ReactNode;
  /** When given, it is drawn with `header` on the full-bleed gradient. */
  hero?: ReactNode;
  /** Stays above the keyboard and the home bar while the content scrolls. */
  footer?: ReactNode;
  /** Drawn behind the content. */
  backdrop?: ReactNode;
  /** The tab bar already covers the bottom safe area. */
  isTab?: boolean;
  /** Items after `children`, rendered only as they near the viewport. */
  list?: Pick<FlatListProps<Item>, 'data' | 'renderItem' | 'keyExtractor'>;
}

export function Screen<Item>({
  header,
  hero,
  footer,
  backdrop,
  isTab,
  list,
  children,
}: ScreenProps<Item>): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const coverStyle = useAnimatedStyle(() => ({ opacity: scrollOffset.get() > SPACING.sm ? 1 : 0 }));

  const topPalette = hero ? HERO_PALETTE : palette;
  const topStyle = [styles.top, { paddingTop: insets.top + SPACING.md }];
  const bottomInset = isTab || footer ? 0 : insets.bottom;
  const scrollProps = {
    onScroll: handleScroll,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    contentContainerStyle: { paddingBottom: bottomInset + (footer ? SPACING.md : TOAST_CLEARANCE) },
  } as const;
  const content = (
    <>
      {hero ? (
        <>
          <View style={styles.overscroll} />
          <HeroSurface style={[topStyle, styles.hero]}>
            {header}
            {hero}
          </HeroSurface>
        </>
      ) : (
        <View style={topStyle}>{header}</View>
      )}
      <View style={styles.content}>{children}</View>
    </>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={isTab ? 0 : -insets.bottom}
      style={[styles.fill, { backgroundColor: palette.background }]}
    >
      <FocusedStatusBar isOnLightSurface={topPalette === LIGHT_PALETTE} />
      {backdrop}
      <View style={styles.fill}>
        {list ? (
          <Animated.FlatList
            {...scrollProps}
            {...list}
            ListHeaderComponent={content}
            CellRendererComponentStyle={styles.listItem}
            windowSize={LIST_WINDOW_SIZE}
          />
        ) : (
          <Animated.ScrollView {...scrollProps}>{content}</Animated.ScrollView>
        )}
        <ToastOutlet bottomInset={bottomInset} />
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>{footer}</View>
      )}
      <Animated.View
        style={[
          styles.statusBarCover,
          { height: insets.top, backgroundColor: topPalette.background },
          coverStyle,
        ]}
      />
    </KeyboardAvoidingView>
  );
}

function FocusedStatusBar({
  isOnLightSurface,
}: {
  isOnLightSurface: boolean;
}): ReactElement | null {
  return useIsFocused() ? <StatusBar style={isOnLightSurface ? 'dark' : 'light'} /> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { paddingHorizontal: SPACING.xl },
  hero: {
    paddingBottom: SPACING.xl,
    borderBottomLeftRadius: RADII.hero,
    borderBottomRightRadius: RADII.hero,
  },
  // Continues the hero above the content while iOS bounces at the top.
  overscroll: {
    position: 'absolute',
    top: -1000,
    height: 1000,
    width: '100%',
    backgroundColor: HERO_PALETTE.background,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.lg },
  listItem: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  statusBarCover: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
});
