import type { ReactElement } from 'react';

import { Drop } from './Drop';
import { OptionCard, OptionGroup } from './ui';
import { DEPTH_COLORS } from '../constants/colors';
import { DEPTH_DESCRIPTIONS } from '../constants/labels';
import { DEPTHS, type Depth } from '../engine';
import { formatDepth } from '../format';

interface DepthPickerProps {
  value: Depth;
  onChange(depth: Depth): void;
}

export function DepthPicker({ value, onChange }: DepthPickerProps): ReactElement {
  return (
    <OptionGroup label="Depth">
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
    </OptionGroup>
  );
}
