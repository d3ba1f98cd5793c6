import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { DEPTH_COLORS } from '../constants/colors';
import { DROP_PATH } from '../constants/shapes';

/** An illustration of three overlapping drops, from light to deep. */
export function DropCluster({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 52 52">
      <Path d={DROP_PATH} fill={DEPTH_COLORS[1]} transform="translate(0 17)" />
      <Path d={DROP_PATH} fill={DEPTH_COLORS[2]} opacity={0.95} transform="translate(13 0)" />
      <Path d={DROP_PATH} fill={DEPTH_COLORS[3]} transform="translate(28 20)" />
    </Svg>
  );
}
