import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { usePalette, type Tone } from './palette';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { GOLD_GRADIENT } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';

const VARIANTS = {
  primary: { fill: 'accent', outline: 'accent', content: 'onAccent', minHeight: 54 },
  /** The main action on a dark surface: the hero and onboarding. */
  gold: { fill: 'accent', outline: 'accent', content: 'onAccent', minHeight: 54 },
  secondary: { fill: 'card', outline: 'border', content: 'accent', minHeight: 48 },
  destructive: { fill: 'card', outline: 'border', content: 'error', minHeight: 48 },
} satisfies Record<string, { fill: Tone; outline: Tone; content: Tone; minHeight: number }>;

interface ButtonProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  style,
  onPress,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, outline, content, minHeight } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        { minHeight, backgroundColor: palette[fill] },
        outline !== fill && { borderWidth: 1, borderColor: palette[outline] },
        style,
      ]}
    >
      {variant === 'gold' && (
        <LinearGradient
          colors={GOLD_GRADIENT}
          start={[0, 0]}
          end={[1, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={palette[content]} />}
      {icon && !isLoading && <Icon name={icon} size={18} tone={content} />}
      <Text variant="bodyStrong" tone={content} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    overflow: 'hidden',
  },
  label: { flexShrink: 1, fontSize: 16 },
});
