import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AnimatedCircularProgress, CircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { usePalette } from '../../components/ui';
import { DEPTH_COLORS } from '../../constants/colors';
import { EASE_DURATION_MS } from '../../constants/layout';
import { DEPTH_BAND_RADIUS, DEPTHS, MAX_GAUGE_LEVEL } from '../../engine';

const SWEEP_DEGREES = 240;
/** Taken from each end of a band, for its round cap and the gap to the next band. */
const BAND_INSET_DEGREES = 5.5;
/** The marker is wider than a band, and `padding` keeps it inside the drawing. */
const ARC_PROPS = { size: 212, padding: 12, width: 13 };

/** The side of the square that the arc is drawn in. */
export const ARC_BOX_SIZE = ARC_PROPS.size + ARC_PROPS.padding;
export const ARC_OUTER_RADIUS = (ARC_PROPS.size - ARC_PROPS.padding) / 2;

/** Degrees clockwise from the top of the arc. */
export function getGaugeAngle(level: number): number {
  return (level / MAX_GAUGE_LEVEL - 0.5) * SWEEP_DEGREES;
}

interface BandProps {
  minLevel: number;
  maxLevel: number;
  color: string;
}

function Band({ minLevel, maxLevel, color }: BandProps): ReactElement {
  const startAngle = getGaugeAngle(minLevel) + BAND_INSET_DEGREES;
  return (
    <CircularProgress
      {...ARC_PROPS}
      rotation={startAngle}
      arcSweepAngle={getGaugeAngle(maxLevel) - BAND_INSET_DEGREES - startAngle}
      fill={100}
      tintColor={color}
      lineCap="round"
      style={styles.layer}
    />
  );
}

/** The depth bands, and a marker that eases along them to `level`. */
export function GaugeArc({ level }: { level: number }): ReactElement {
  const { border, card, text } = usePalette();
  const duration = useReducedMotion() ? 0 : EASE_DURATION_MS;
  return (
    <>
      <Band minLevel={0} maxLevel={DEPTHS[0] - DEPTH_BAND_RADIUS} color={border} />
      {DEPTHS.map((depth) => (
        <Band
          key={depth}
          minLevel={depth - DEPTH_BAND_RADIUS}
          maxLevel={depth + DEPTH_BAND_RADIUS}
          color={DEPTH_COLORS[depth]}
        />
      ))}
      <AnimatedCircularProgress
        {...ARC_PROPS}
        rotation={getGaugeAngle(0)}
        arcSweepAngle={SWEEP_DEGREES}
        fill={100 * Math.min(1, level / MAX_GAUGE_LEVEL)}
        duration={duration}
        tintColor="transparent"
        renderCap={({ center }) => (
          <Circle cx={center.x} cy={center.y} r={10} fill={card} stroke={text} strokeWidth={3} />
        )}
        style={styles.layer}
      />
    </>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', top: 0, left: 0 } });
