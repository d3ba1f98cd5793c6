import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeroSurface } from './HeroSurface';
import { PaletteContext, usePalette } from './palette';
import { ToastOutlet } from './ToastOutlet';
import { HERO_PALETTE, LIGHT_PALETTE } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/layout';

/** Room at the end of the content, so that the last control can scroll clear of a toast. */
const TOAST_CLEARANCE = 76;
/** The extent of a `list` that stays mounted, in viewport heights. */
const LIST_WINDOW_SIZE = 5;
/** Enough items to fill the first viewport beneath a header. */
const INITIAL_LIST_ITEM_COUNT = 4;

export interface ScreenProps<Item> extends PropsWithChildren {
  header: ReactNode;
  /** Shown under the status bar once the top of `header` has scrolled away. */
  pinnedHeader?: ReactNode;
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
  pinnedHeader,
  hero,
  footer,
  backdrop,
  isTab,
  list,
  children,
}: ScreenProps<Item>): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isHeaderPinned, setIsHeaderPinned] = useState(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsScrolled(nativeEvent.contentOffset.y > SPACING.sm);
    setIsHeaderPinned(nativeEvent.contentOffset.y > SPACING.md + MIN_TOUCH_SIZE);
  }

  const topPalette = hero ? HERO_PALETTE : palette;
  const topStyle = [styles.top, { paddingTop: insets.top + SPACING.md }];
  const bottomInset = isTab || footer ? 0 : insets.bottom;
  const scrollProps = {
    onScroll: handleScroll,
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    contentContainerStyle: { paddingBottom: bottomInset + TOAST_CLEARANCE },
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
            initialNumToRender={INITIAL_LIST_ITEM_COUNT}
            windowSize={LIST_WINDOW_SIZE}
          />
        ) : (
          <ScrollView {...scrollProps}>{content}</ScrollView>
        )}
        <ToastOutlet bottomInset={bottomInset} />
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}>{footer}</View>
      )}
      {isScrolled && (
        <View
          style={[
            styles.statusBarCover,
            { paddingTop: insets.top, backgroundColor: topPalette.background },
          ]}
        >
          <PaletteContext value={topPalette}>{isHeaderPinned && pinnedHeader}</PaletteContext>
        </View>
      )}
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
  statusBarCover: { position: 'absolute', top: 0, width: '100%' },
});
