import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text, usePalette } from '../../../components/ui';
import { DEPTH_COLORS } from '../../../constants/colors';
import { RADII } from '../../../constants/layout';
import { COMPACT_FONT_SCALE } from '../../../constants/typography';
import { clamp } from '../../../engine/clamp';

const MARKER_SIZE = 20;
/** The least distance of the upper label's centre from either end, as a percentage of the width. */
const LABEL_INSET = 11;

interface DeliveryTimelineProps {
  daysToDelivery: number;
  daysToEmpty: number;
}

function Label({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" tone="secondaryText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {children}
    </Text>
  );
}

/** Runs from today to the later of the two dates. The sentence below it is its spoken summary. */
export function DeliveryTimeline({
  daysToDelivery,
  daysToEmpty,
}: DeliveryTimelineProps): ReactElement {
  const { card, inset, text } = usePalette();
  const dayCount = Math.max(1, daysToDelivery, daysToEmpty);
  const deliveryPercentage = (100 * daysToDelivery) / dayCount;
  const supplyPercentage = (100 * daysToEmpty) / dayCount;
  const labelPercentage = clamp(
    Math.min(deliveryPercentage, supplyPercentage),
    LABEL_INSET,
    100 - LABEL_INSET,
  );
  const isDeliveryFirst = daysToDelivery <= daysToEmpty;
  return (
    <View aria-hidden style={styles.timeline}>
      <View style={[styles.upperLabel, { left: `${labelPercentage - 50}%` }]}>
        <Label>{isDeliveryFirst ? 'Delivery' : 'Empty'}</Label>
      </View>
      <View style={styles.trackArea}>
        <View style={[styles.track, { backgroundColor: inset }]} />
        <View style={[styles.track, styles.supply, { width: `${supplyPercentage}%` }]} />
        <View style={styles.markerRange}>
          <View
            style={[
              styles.marker,
              { left: `${deliveryPercentage}%`, backgroundColor: card, borderColor: text },
            ]}
          />
        </View>
      </View>
      <Row style={styles.endLabels}>
        <Label>Today</Label>
        <Label>{isDeliveryFirst ? 'Empty' : 'Delivery'}</Label>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 2 },
  upperLabel: { alignItems: 'center' },
  trackArea: { justifyContent: 'center' },
  track: { position: 'absolute', width: '100%', height: 8, borderRadius: RADII.pill },
  supply: { backgroundColor: DEPTH_COLORS[2] },
  markerRange: { marginRight: MARKER_SIZE },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE, borderWidth: 3, borderRadius: RADII.pill },
  endLabels: { justifyContent: 'space-between' },
});
