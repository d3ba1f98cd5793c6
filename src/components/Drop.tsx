import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { DROP_PATH } from '../constants/shapes';

interface DropProps {
  width: number;
  color: string;
  /** Draws a dashed outline: a drop that is not there yet. */
  isOutlined?: boolean;
}

export function Drop({ width, color, isOutlined }: DropProps): ReactElement {
  return (
    <Svg aria-hidden width={width} height={(width * 4) / 3} viewBox="0 0 24 32">
      {isOutlined ? (
        <Path
          d={DROP_PATH}
          fill="none"
          stroke={color}
          strokeWidth={0.9}
          strokeDasharray="2.2 2.2"
        />
      ) : (
        <Path d={DROP_PATH} fill={color} />
      )}
    </Svg>
  );
}
