import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ChartScale } from './scale';
import { COMPACT_FONT_SCALE } from '../../constants/typography';
import { Divider, Row, RowFill, Text } from '../ui';

const ROW_HEIGHT = 24;

export function GridLine({ level, scale }: { level: number; scale: ChartScale }): ReactElement {
  const top = scale.getY(level) - ROW_HEIGHT / 2;
  return (
    <Row gap={0} style={[styles.row, { top, width: scale.getX(scale.lastIndex) }]}>
      <Text
        variant="caption"
        tone="secondaryText"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ width: scale.getX(0) }}
      >
        {level}
      </Text>
      <RowFill>
        <Divider />
      </RowFill>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { position: 'absolute', height: ROW_HEIGHT } });
