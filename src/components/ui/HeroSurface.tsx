import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { PaletteContext } from './palette';
import { HERO_GRADIENT, HERO_PALETTE } from '../../constants/colors';
import { RADII } from '../../constants/layout';

/** The espresso gradient. Its children are drawn in the hero palette. */
export function HeroSurface({ style, children, ...props }: ViewProps): ReactElement {
  return (
    <View style={[styles.surface, style]} {...props}>
      <LinearGradient
        colors={HERO_GRADIENT}
        start={[0.3, 0]}
        end={[0.7, 1]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.circle} />
      <PaletteContext value={HERO_PALETTE}>{children}</PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden', backgroundColor: HERO_PALETTE.background },
  circle: {
    position: 'absolute',
    top: -90,
    left: -90,
    width: 240,
    height: 240,
    borderRadius: RADII.pill,
    backgroundColor: HERO_PALETTE.text,
    opacity: 0.04,
  },
});
