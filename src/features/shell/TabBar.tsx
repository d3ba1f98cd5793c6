import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, usePalette } from '../../components/ui';
import { RADII, SPACING } from '../../constants/layout';
import { COMPACT_FONT_SCALE } from '../../constants/typography';

export const TABS = [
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

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { card, border } = usePalette();
  const paddingBottom = Math.max(insets.bottom, SPACING.sm);
  const selectedName = state.routes[state.index]?.name;
  return (
    <View
      accessibilityRole={ROLES.bar}
      style={[styles.bar, { paddingBottom, backgroundColor: card, borderColor: border }]}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.name}
          tab={tab}
          isSelected={tab.name === selectedName}
          onSelect={navigation.navigate}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  onSelect(name: string): void;
}

function TabButton({
  tab: { name, label, icon },
  isSelected,
  onSelect,
}: TabButtonProps): ReactElement {
  const { card, inset } = usePalette();
  const tone = isSelected ? 'accent' : 'secondaryText';
  return (
    <Touchable
      role={ROLES.tab}
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onSelect(name)}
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
