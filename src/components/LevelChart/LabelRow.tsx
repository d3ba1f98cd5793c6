import type { ReactElement } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import type { ChartScale } from './scale';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import { Text } from '../ui';

export const LABEL_ROW_HEIGHT = 22;

export interface DayLabel {
  index: number;
  text: string;
}

interface LabelRowProps {
  labels: readonly DayLabel[];
  scale: ChartScale;
  isStrong?: boolean;
}

/** Centres a label on `x`. One that is too wide for that aligns with the nearer edge. */
function getPositionStyle(x: number, width: number): TextStyle {
  return x < width / 2 ? { left: 0, minWidth: 2 * x } : { right: 0, minWidth: 2 * (width - x) };
}

export function LabelRow({ labels, scale, isStrong }: LabelRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {labels.map(({ index, text }) => (
        <Text
          key={index}
          variant={isStrong ? 'captionStrong' : 'caption'}
          tone={isStrong ? 'text' : 'secondaryText'}
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={[styles.label, getPositionStyle(scale.getX(index), scale.width)]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: LABEL_ROW_HEIGHT },
  label: { position: 'absolute' },
});
