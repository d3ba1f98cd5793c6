import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

/** The outline of a drop in a 24 × 32 box. */
export const DROP_PATH = 'M12 1C9.5 4.5 1 13.8 1 20a11 11 0 0 0 22 0C23 13.8 14.5 4.5 12 1Z';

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
