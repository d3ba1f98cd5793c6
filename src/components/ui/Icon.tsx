import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { usePalette, type Tone } from './palette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, tone = 'text' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
