import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Drop } from './Drop';
import { OptionCard } from './ui';
import { DEPTH_COLORS } from '../constants/colors';
import { DEPTH_DESCRIPTIONS } from '../constants/labels';
import { SPACING } from '../constants/layout';
import { DEPTHS, type Depth } from '../engine';
import { formatDepth } from '../format';

interface DepthPickerProps {
  value: Depth;
  onChange(depth: Depth): void;
}

export function DepthPicker({ value, onChange }: DepthPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Depth" style={styles.group}>
      {DEPTHS.map((depth) => (
        <OptionCard
          key={depth}
          title={formatDepth(depth)}
          description={DEPTH_DESCRIPTIONS[depth]}
          leading={<Drop width={30} color={DEPTH_COLORS[depth]} />}
          isSelected={depth === value}
          onSelect={() => onChange(depth)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.md } });
