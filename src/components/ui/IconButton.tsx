import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { usePalette } from './palette';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';

interface IconButtonProps {
  icon: IconName;
  label: string;
  size?: number;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  size = MIN_TOUCH_SIZE,
  isDisabled,
  onPress,
}: IconButtonProps): ReactElement {
  const { card, border } = usePalette();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: card, borderColor: border },
      ]}
    >
      <Icon name={icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
