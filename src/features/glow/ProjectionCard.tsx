import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { LevelChart } from '../../components/LevelChart';
import { Card, CardHeader, Row, Text, usePalette } from '../../components/ui';
import { SPACING } from '../../constants/layout';
import { addDays, projectFade, PROJECTION_DAYS, projectLevels } from '../../engine';
import { formatDate, formatLevel } from '../../format';
import { useFontScale } from '../../hooks/useFontScale';
import {
  createSelector,
  selectResolvedPlan,
  selectTanState,
  selectTargetDepth,
  useAppState,
} from '../../state';

const AXIS_INDEXES = [0, PROJECTION_DAYS / 2, PROJECTION_DAYS];
/** Wide enough for any digits, so that the legend does not rewrap during a drag. */
const LEVEL_TEXT_WIDTH = 22;

const selectProjection = createSelector(
  [selectTanState, selectTargetDepth, selectResolvedPlan],
  (tanState, targetDepth, plan) => ({
    firstDate: tanState.nightDate,
    curveName: plan?.phase === 'upcoming' ? 'With your plan' : 'With your drops',
    levels: projectLevels(tanState, targetDepth, plan?.nights),
    fadeLevels: projectFade(tanState),
  }),
);

interface LegendEntryProps {
  name: string;
  levelText: string;
  isDashed?: boolean;
}

function LegendEntry({ name, levelText, isDashed }: LegendEntryProps): ReactElement {
  const { accent, secondaryText } = usePalette();
  const minWidth = LEVEL_TEXT_WIDTH * useFontScale();
  const strokeProps = isDashed
    ? { stroke: secondaryText, strokeWidth: 1.5, strokeDasharray: '3 2.5' }
    : { stroke: accent, strokeWidth: 3 };
  return (
    <Row gap={SPACING.xs} style={styles.shrinkable}>
      <Svg aria-hidden width={14} height={4}>
        <Line x1={0} x2={14} y1={2} y2={2} {...strokeProps} />
      </Svg>
      <Text variant="caption" tone="secondaryText" style={styles.shrinkable}>
        {name}
      </Text>
      <Text variant="captionStrong" style={{ minWidth }}>
        {levelText}
      </Text>
    </Row>
  );
}

export function ProjectionCard(): ReactElement {
  const { firstDate, curveName, levels, fadeLevels } = useAppState(selectProjection);
  const [selectedIndex, setSelectedIndex] = useState(PROJECTION_DAYS);
  const levelText = formatLevel(levels[selectedIndex] ?? 0);
  const fadeLevelText = formatLevel(fadeLevels[selectedIndex] ?? 0);

  function formatDay(index: number, style: Parameters<typeof formatDate>[1]): string {
    return index === 0 ? 'Today' : formatDate(addDays(firstDate, index), style);
  }

  return (
    <Card style={styles.card}>
      <CardHeader title="Next two weeks" />
      <Row gap={SPACING.sm} shouldWrap>
        <LegendEntry name={curveName} levelText={levelText} />
        <LegendEntry name="If you stop" levelText={fadeLevelText} isDashed />
      </Row>
      <LevelChart
        summary={`Your colour over the next two weeks, from ${formatLevel(levels[0] ?? 0)} to ${formatLevel(levels.at(-1) ?? 0)}`}
        levels={levels}
        dashedLevels={fadeLevels}
        axisLabels={AXIS_INDEXES.map((index) => ({
          index,
          text: formatDay(index, 'shortDayMonth'),
        }))}
        selection={{
          index: selectedIndex,
          text: formatDay(selectedIndex, 'shortFull'),
          spokenText: `${formatDay(selectedIndex, 'full')}. ${curveName} ${levelText}. If you stop ${fadeLevelText}.`,
        }}
        onSelect={setSelectedIndex}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.md },
  shrinkable: { flexShrink: 1 },
});
