import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ARC_BOX_SIZE, ARC_OUTER_RADIUS, GaugeArc, getGaugeAngle } from './GaugeArc';
import { Text } from '../../components/ui';
import { DEPTH_NAMES } from '../../constants/labels';
import { SPACING } from '../../constants/layout';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import { DEPTHS, getDepthBand, type Depth } from '../../engine';
import { formatDepth, formatLevel } from '../../format';
import { selectTanState, selectTargetDepth, useAppState } from '../../state';

const GAUGE_HEIGHT = 172;
const INLINE_LABEL = { size: 80, radius: ARC_OUTER_RADIUS + 16 };
const STACKED_LABEL = { size: 52, radius: ARC_OUTER_RADIUS + 30 };
const MAX_INLINE_LABEL_DEGREES = 20;

function describeBand(level: number): string {
  const depth = getDepthBand(level);
  if (depth !== null) return `Depth ${formatDepth(depth)}`;
  return formatLevel(level) === formatLevel(0) ? 'Your own tone' : 'Barely there';
}

function DepthLabel({ depth, isTarget }: { depth: Depth; isTarget: boolean }): ReactElement {
  const radians = (getGaugeAngle(depth) * Math.PI) / 180;
  // Beside the arc, a narrow phone has room for the target's label only on two lines.
  const isStacked = isTarget && Math.abs(getGaugeAngle(depth)) > MAX_INLINE_LABEL_DEGREES;
  const { size, radius } = isStacked ? STACKED_LABEL : INLINE_LABEL;
  const origin = (ARC_BOX_SIZE - size) / 2;
  const left = origin + radius * Math.sin(radians);
  const top = origin - radius * Math.cos(radians);
  return (
    <View style={[styles.label, { left, top, width: size, height: size }]}>
      <Text
        variant={isTarget ? 'captionStrong' : 'caption'}
        tone={isTarget ? 'accent' : 'secondaryText'}
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.labelText}
      >
        {isTarget ? `${depth}${isStacked ? '\n' : ' · '}target` : depth}
      </Text>
    </View>
  );
}

export function Gauge(): ReactElement {
  const level = useAppState((state) => selectTanState(state).level);
  const pendingLevel = useAppState((state) => selectTanState(state).pendingLevel);
  const targetDepth = useAppState(selectTargetDepth);
  const bandText = describeBand(level);
  return (
    <View style={styles.gauge}>
      <View
        accessible
        role="img"
        aria-label={`Your colour is ${formatLevel(level)}. ${bandText}. Your target is ${targetDepth}, ${DEPTH_NAMES[targetDepth]}.`}
        style={styles.dial}
      >
        <GaugeArc level={level} />
        {DEPTHS.map((depth) => (
          <DepthLabel key={depth} depth={depth} isTarget={depth === targetDepth} />
        ))}
        <Text variant="numeral">{formatLevel(level)}</Text>
        <Text variant="caption" tone="secondaryText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {bandText}
        </Text>
      </View>
      {pendingLevel > 0 && (
        <Text variant="captionStrong" tone="accent" align="center">
          +{formatLevel(pendingLevel)} still developing
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: 'center' },
  dial: {
    width: ARC_BOX_SIZE,
    height: GAUGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.xl,
  },
  label: { position: 'absolute', justifyContent: 'center' },
  labelText: { lineHeight: 16 },
});
