import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from './CheckRow';
import { usePalette } from './palette';
import { RowFill } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { RADII, SPACING } from '../../constants/layout';

export function OptionGroup({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

interface OptionCardProps {
  title: string;
  description: string;
  leading: ReactNode;
  isSelected: boolean;
  onSelect(): void;
}

export function OptionCard({
  title,
  description,
  leading,
  isSelected,
  onSelect,
}: OptionCardProps): ReactElement {
  const { card, accent, border } = usePalette();
  return (
    <Touchable
      role="radio"
      aria-label={`${title}, ${description}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, { backgroundColor: card, borderColor: isSelected ? accent : border }]}
    >
      {leading}
      <RowFill>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" tone="secondaryText">
          {description}
        </Text>
      </RowFill>
      {isSelected && <CheckMark isChecked />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});
