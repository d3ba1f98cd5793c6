import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { Card, Icon, Touchable, usePalette } from '../../components/ui';
import { RADII, SPACING } from '../../constants/layout';
import { FONTS, getMaxFontScale } from '../../constants/typography';

const FONT_SIZE = 16;

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <Card style={styles.field}>
      <Icon name="search" tone="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label="Search guides"
        placeholder="Search guides"
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        enterKeyHint="search"
        maxFontSizeMultiplier={getMaxFontScale(FONT_SIZE)}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.accent}
        style={[styles.input, { color: palette.text }]}
      />
      {query !== '' && (
        <Touchable aria-label="Clear search" onPress={() => onChange('')} style={styles.clear}>
          <Icon name="close-circle" tone="secondaryText" />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 0,
    paddingRight: SPACING.xs,
    borderRadius: RADII.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    fontFamily: FONTS.regular,
    fontSize: FONT_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: { alignItems: 'center', justifyContent: 'center' },
});
