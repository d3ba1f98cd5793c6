import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { usePalette } from './palette';
import { RowFill } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { RADII, SPACING } from '../../constants/layout';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const { accent, secondaryText } = usePalette();
  const colorStyle = isChecked
    ? { borderColor: accent, backgroundColor: accent }
    : { borderColor: secondaryText };
  return (
    <View style={[styles.mark, colorStyle]}>
      {isChecked && <Icon name="checkmark" size={16} tone="onAccent" />}
    </View>
  );
}

interface CheckRowProps {
  label: string;
  isChecked: boolean;
  onToggle(): void;
}

export function CheckRow({ label, isChecked, onToggle }: CheckRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onToggle}
      style={styles.row}
    >
      <CheckMark isChecked={isChecked} />
      <RowFill>
        <Text>{label}</Text>
      </RowFill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
