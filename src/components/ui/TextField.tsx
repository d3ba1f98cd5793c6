import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from './palette';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { RADII, SPACING } from '../../constants/layout';
import { FONTS, getMaxFontScale } from '../../constants/typography';

const INPUT_FONT_SIZE = 17;

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  unit?: string;
  hint?: string;
  /** Replaces `hint`, and is announced. */
  errorMessage?: string | null;
}

export function TextField({
  label,
  unit,
  hint,
  errorMessage,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);

  const validBorderColor = isFocused ? palette.accent : palette.border;
  const borderColor = errorMessage ? palette.error : validBorderColor;
  const note = errorMessage ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="captionStrong">{label}</Text>
      <Row style={[styles.box, { backgroundColor: palette.card, borderColor }]}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={getMaxFontScale(INPUT_FONT_SIZE)}
          placeholderTextColor={palette.secondaryText}
          cursorColor={palette.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: palette.text }, style]}
          {...props}
        />
        {unit !== undefined && <Text tone="secondaryText">{unit}</Text>}
      </Row>
      {note !== undefined && (
        <Text variant="caption" tone={errorMessage ? 'error' : 'secondaryText'}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { paddingHorizontal: SPACING.lg, borderWidth: 1, borderRadius: RADII.button },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    fontFamily: FONTS.regular,
    fontSize: INPUT_FONT_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
