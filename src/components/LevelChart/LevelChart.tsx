import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Curves } from './Curves';
import { GridLine } from './GridLine';
import { LABEL_ROW_HEIGHT, LabelRow, type DayLabel } from './LabelRow';
import { createScale, PLOT_HEIGHT } from './scale';
import { ScrubArea } from './ScrubArea';
import { useServices } from '../../services/ServicesContext';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LevelChartProps {
  /** What a screen reader says about the whole chart. */
  summary: string;
  /** One level per day. */
  levels: readonly number[];
  /** A second curve over the same days. It must not exceed `levels`. */
  dashedLevels?: readonly number[];
  axisLabels: readonly DayLabel[];
  hasGrid?: boolean;
  /** The selected day. `text` is drawn above its marker, and a screen reader says `spokenText`. */
  selection: DayLabel & { spokenText: string };
  onSelect(index: number): void;
}

/** Level by day. A tap, a horizontal drag or a screen reader's swipe selects a day. */
export function LevelChart({
  summary,
  levels,
  dashedLevels,
  axisLabels,
  hasGrid = true,
  selection,
  onSelect,
}: LevelChartProps): ReactElement {
  const { haptics } = useServices();
  const [width, setWidth] = useState(0);
  const scale = createScale(levels, width, hasGrid);

  function selectIndex(index: number): void {
    if (index === selection.index || index < 0 || index > scale.lastIndex) return;
    haptics.signalSelection();
    onSelect(index);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={summary}
      aria-valuemin={0}
      aria-valuemax={scale.lastIndex}
      aria-valuenow={selection.index}
      aria-valuetext={selection.spokenText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selection.index + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <ScrubArea onScrub={(x) => selectIndex(scale.getIndex(x))}>
          <LabelRow labels={[selection]} scale={scale} isStrong />
          <View style={styles.plot}>
            {scale.gridLevels.map((level) => (
              <GridLine key={level} level={level} scale={scale} />
            ))}
            <Curves
              scale={scale}
              levels={levels}
              dashedLevels={dashedLevels}
              selectedIndex={selection.index}
            />
          </View>
          <LabelRow labels={axisLabels} scale={scale} />
        </ScrubArea>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT + 2 * LABEL_ROW_HEIGHT },
  plot: { height: PLOT_HEIGHT },
});
