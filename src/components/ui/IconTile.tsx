import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { usePalette, type Tone } from './palette';

interface IconTileProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export function IconTile({ name, size = 40, tone = 'accent' }: IconTileProps): ReactElement {
  const backgroundColor = usePalette().inset;
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon name={name} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
