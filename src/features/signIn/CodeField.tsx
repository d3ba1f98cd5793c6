import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row, Text, useAnnouncement, usePalette } from '../../components/ui';
import { RADII, SPACING } from '../../constants/layout';
import { SIGN_IN_CODE_LENGTH } from '../../state';

const LABEL = 'Six-digit code';

interface CodeFieldProps {
  code: string;
  errorMessage: string | undefined;
  onChangeText(text: string): void;
}

/** One text input over a row of cells, so that paste, autofill and screen readers see one field. */
export function CodeField({ code, errorMessage, onChangeText }: CodeFieldProps): ReactElement {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);

  function getBorderColor(index: number): string {
    if (errorMessage) return palette.error;
    return isFocused && index === code.length ? palette.accent : palette.border;
  }

  return (
    <View style={styles.field}>
      <Text variant="captionStrong">{LABEL}</Text>
      <View>
        <Row aria-hidden gap={SPACING.sm}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                { backgroundColor: palette.card, borderColor: getBorderColor(index) },
              ]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </Row>
        {/* `maxLength` would truncate a pasted code that contains a space. */}
        <TextInput
          aria-label={LABEL}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <Text variant="caption" tone={errorMessage ? 'error' : 'secondaryText'}>
        {errorMessage ?? 'It works for 10 minutes. Not there? Try your junk folder.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.tile,
  },
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
});
