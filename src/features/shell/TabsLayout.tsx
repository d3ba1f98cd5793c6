import { Redirect } from 'expo-router';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, usePalette } from '../../components/ui';
import { RADII, SPACING } from '../../constants/layout';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import { selectIsOnboarded, useAppState } from '../../state';

const TABS = [
  { name: 'index', label: 'Tonight', icon: 'moon' },
  { name: 'glow', label: 'Glow', icon: 'sparkles' },
  { name: 'bottle', label: 'Bottle', icon: 'water' },
  { name: 'learn', label: 'Learn', icon: 'book' },
] as const;

// iOS has no trait for a tab: VoiceOver expects buttons inside a tab bar.
const ROLES =
  Platform.OS === 'ios'
    ? ({ bar: 'tabbar', tab: 'button' } as const)
    : ({ bar: 'tablist', tab: 'tab' } as const);

export function TabsLayout(): ReactElement {
  const isOnboarded = useAppState(selectIsOnboarded);
  if (!isOnboarded) return <Redirect href="/onboarding" />;
  return (
    // Frozen tabs do not render again when a Log changes the store.
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { card, border, inset } = usePalette();
  const paddingBottom = Math.max(insets.bottom, SPACING.sm);
  return (
    <View
      accessibilityRole={ROLES.bar}
      style={[styles.bar, { paddingBottom, backgroundColor: card, borderColor: border }]}
    >
      {TABS.map(({ name, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const tone = isSelected ? 'accent' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role={ROLES.tab}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, { backgroundColor: isSelected ? inset : card }]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} tone={tone} />
            </View>
            <Text
              variant="captionStrong"
              tone={tone}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center' },
  pill: { paddingHorizontal: 15, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
  label: { fontSize: 12 },
});
