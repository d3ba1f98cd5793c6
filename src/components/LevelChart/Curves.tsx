import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Circle, Defs, Line, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { createLinePath, PLOT_HEIGHT, type ChartScale } from './scale';
import { useEasedValue, usePalette } from '../ui';

interface CurvesProps {
  scale: ChartScale;
  levels: readonly number[];
  dashedLevels?: readonly number[];
  selectedIndex: number;
}

/** The curves and the marker of the selected day. They rise from the baseline once. */
export function Curves({ scale, levels, dashedLevels, selectedIndex }: CurvesProps): ReactElement {
  const { accent, onAccent, secondaryText } = usePalette();
  const gradientId = useId();
  const progress = useEasedValue(1);
  const riseStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: progress.get() }] }));
  const linePath = createLinePath(levels, scale);
  const selectedX = scale.getX(selectedIndex);

  return (
    <Animated.View style={[styles.curves, riseStyle]}>
      <Svg width={scale.width} height={PLOT_HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={accent} stopOpacity={0.28} />
            <Stop offset="1" stopColor={accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${linePath}V${scale.baselineY}H${scale.getX(0)}Z`} fill={`url(#${gradientId})`} />
        <Line
          x1={selectedX}
          x2={selectedX}
          y1={0}
          y2={scale.baselineY}
          stroke={secondaryText}
          strokeOpacity={0.45}
        />
        {dashedLevels && (
          <>
            <Path
              d={createLinePath(dashedLevels, scale)}
              fill="none"
              stroke={secondaryText}
              strokeWidth={1.5}
              strokeDasharray="4 4"
            />
            <Circle
              cx={selectedX}
              cy={scale.getY(dashedLevels[selectedIndex] ?? 0)}
              r={3.5}
              fill={secondaryText}
            />
          </>
        )}
        <Path
          d={linePath}
          fill="none"
          stroke={accent}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle
          cx={selectedX}
          cy={scale.getY(levels[selectedIndex] ?? 0)}
          r={5.5}
          fill={onAccent}
          stroke={accent}
          strokeWidth={3}
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ curves: { position: 'absolute', transformOrigin: 'bottom' } });
