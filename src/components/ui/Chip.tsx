import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { usePalette } from './palette';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { RADII, SPACING } from '../../constants/layout';

interface ChipProps {
  label: string;
  /** `radio` for one choice of a group, `checkbox` for an independent toggle. */
  role: 'radio' | 'checkbox';
  accessibleName?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress(): void;
}

export function Chip({
  label,
  role,
  accessibleName = label,
  icon,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const { accent, card, border } = usePalette();
  const tone = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? accent : card, borderColor: isSelected ? accent : border },
      ]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
