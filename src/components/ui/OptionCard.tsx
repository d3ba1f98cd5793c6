import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CheckMark } from './CheckRow';
import { usePalette } from './palette';
import { RowFill } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { RADII, SPACING } from '../../constants/layout';

interface OptionCardProps {
  title: string;
  description: string;
  leading: ReactNode;
  isSelected: boolean;
  onSelect(): void;
}

/** One option of a radio group. */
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
