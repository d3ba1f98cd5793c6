import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path, Rect, Svg } from 'react-native-svg';

import { useEasedValue } from '../../components/ui';
import { DARK_PALETTE, DEPTH_COLORS, GOLD_GRADIENT, HERO_PALETTE } from '../../constants/colors';

// All lengths are in the units of the drawing, which `width` scales.
const DRAWING = { width: 92, height: 196 };
const CAVITY = { left: 6, top: 76, width: 80, height: 114, radius: 17 };
const WAVE_HEIGHT = 8;
/** The last few drops stay visible. */
const MIN_LIQUID_HEIGHT = 12;
const LIQUID_GRADIENT = [GOLD_GRADIENT[0], DEPTH_COLORS[2], DEPTH_COLORS[3]] as const;

interface BottleIllustrationProps {
  width: number;
  /** From 0 to 1. */
  remainingFraction: number;
}

/** A dropper bottle for the hero gradient. The text beside it gives the amount. */
export function BottleIllustration({
  width,
  remainingFraction,
}: BottleIllustrationProps): ReactElement {
  const scale = width / DRAWING.width;
  const size = { width, height: DRAWING.height * scale };
  const liquidHeight = useEasedValue(
    remainingFraction > 0
      ? scale * Math.max(MIN_LIQUID_HEIGHT, remainingFraction * CAVITY.height)
      : 0,
  );
  const liquidStyle = useAnimatedStyle(() => ({ height: liquidHeight.get() }));
  const cavityStyle = {
    left: CAVITY.left * scale,
    top: CAVITY.top * scale,
    width: CAVITY.width * scale,
    height: CAVITY.height * scale,
    borderRadius: CAVITY.radius * scale,
  };
  const glassColor = HERO_PALETTE.text;

  return (
    <View aria-hidden style={size}>
      <View style={[styles.cavity, cavityStyle]}>
        <Animated.View style={liquidStyle}>
          <Svg width={cavityStyle.width} height={WAVE_HEIGHT * scale} viewBox="0 0 80 8">
            <Path d="M0 3C14 -1 26 1 40 3S68 6 80 2V8H0Z" fill={LIQUID_GRADIENT[0]} />
          </Svg>
          <LinearGradient colors={LIQUID_GRADIENT} style={styles.liquid} />
        </Animated.View>
      </View>
      <Svg
        {...size}
        style={StyleSheet.absoluteFill}
        viewBox={`0 0 ${DRAWING.width} ${DRAWING.height}`}
      >
        <Path
          d="M34 44V13a12 12 0 0 1 24 0v31Z"
          fill={DARK_PALETTE.background}
          stroke={glassColor}
          strokeOpacity={0.16}
        />
        <Rect x={39} y={10} width={3} height={22} rx={1.5} fill={glassColor} opacity={0.16} />
        <Rect x={25} y={42} width={42} height={27} rx={6} fill={GOLD_GRADIENT[1]} />
        <Rect x={31} y={47} width={4} height={17} rx={2} fill={GOLD_GRADIENT[0]} />
        <Rect
          x={1}
          y={70}
          width={90}
          height={125}
          rx={22}
          fill={glassColor}
          fillOpacity={0.08}
          stroke={glassColor}
          strokeOpacity={0.5}
          strokeWidth={1.5}
        />
        <Path d="M42.5 71h7v88l-2 12a1.5 1.5 0 0 1-3 0l-2-12Z" fill={glassColor} opacity={0.35} />
        <Rect x={13} y={88} width={5} height={68} rx={2.5} fill={glassColor} opacity={0.3} />
        <Path
          d="M74 107h6M70 135h10M74 163h6"
          stroke={glassColor}
          strokeOpacity={0.5}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cavity: { position: 'absolute', justifyContent: 'flex-end', overflow: 'hidden' },
  // The overlap hides the seam that pixel rounding leaves under the wave.
  liquid: { flex: 1, marginTop: -1 },
});
