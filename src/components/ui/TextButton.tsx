import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from './palette';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { SPACING } from '../../constants/layout';

/** A label and its handler, for components that draw the button themselves. */
export interface ButtonAction {
  label: string;
  onPress(): void;
}

interface TextButtonProps extends ButtonAction {
  tone?: Tone;
  align?: 'left' | 'center';
  isDisabled?: boolean;
}

export function TextButton({
  label,
  tone = 'accent',
  align = 'center',
  isDisabled,
  onPress,
}: TextButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Text variant="bodyStrong" tone={tone} align={align}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, justifyContent: 'center', paddingVertical: SPACING.sm },
});
