import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette } from './palette';
import { Text } from './Text';
import { TextButton, type ButtonAction } from './TextButton';
import { CARD_SHADOW } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.card, { backgroundColor: usePalette().card }, style]} {...props} />;
}

interface CardHeaderProps {
  title: string;
  subtitle?: string;
  action?: ButtonAction;
  /** Shown after the title, such as a count or a badge. */
  trailing?: ReactNode;
}

export function CardHeader({ title, subtitle, action, trailing }: CardHeaderProps): ReactElement {
  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {trailing}
        {action && (
          <View style={styles.action}>
            <TextButton {...action} />
          </View>
        )}
      </View>
      {subtitle !== undefined && (
        <Text variant="caption" tone="secondaryText">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADII.card, boxShadow: CARD_SHADOW },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1 },
  // The 44 pt target overlaps the card's padding, so the header stays one line high.
  action: { marginVertical: -9 },
});
