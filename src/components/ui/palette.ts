import { createContext, use } from 'react';

import { LIGHT_PALETTE, type Palette } from '../../constants/colors';

/** The root provides the theme's palette. A surface with its own colours overrides it. */
export const PaletteContext = createContext<Palette>(LIGHT_PALETTE);

export type Tone = keyof Palette;

export function usePalette(): Palette {
  return use(PaletteContext);
}
