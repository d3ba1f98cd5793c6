import type { Depth } from '../engine';

export interface Palette {
  background: string;
  card: string;
  inset: string;
  border: string;
  text: string;
  secondaryText: string;
  accent: string;
  onAccent: string;
  success: string;
  warning: string;
  error: string;
}

export const LIGHT_PALETTE = {
  background: '#F8F3EB',
  card: '#FFFFFF',
  inset: '#F0E7DA',
  border: '#E6DBCB',
  text: '#2B231D',
  secondaryText: '#6B5E53',
  accent: '#8A4F24',
  onAccent: '#FFF7EC',
  success: '#2F6F4F',
  warning: '#85590F',
  error: '#A63D2C',
} as const satisfies Palette;

export const DARK_PALETTE = {
  background: '#191411',
  card: '#251E19',
  inset: '#322921',
  border: '#3A3027',
  text: '#F4ECE0',
  secondaryText: '#B8AA9A',
  accent: '#E3B27C',
  onAccent: '#2B1A0E',
  success: '#84CBA2',
  warning: '#E6BC6A',
  error: '#F09680',
} as const satisfies Palette;

/** The palette of content drawn on the hero gradient, in both themes. */
export const HERO_PALETTE = {
  ...DARK_PALETTE,
  background: '#2E1D14',
  card: 'rgba(255, 247, 236, 0.1)',
  inset: 'rgba(255, 247, 236, 0.2)',
  border: 'rgba(255, 247, 236, 0.24)',
  text: '#FFF7EC',
  secondaryText: '#F1DCC2',
  accent: '#F3D9AC',
} as const satisfies Palette;

export const HERO_GRADIENT = ['#2E1D14', '#5C3820', '#86522B'] as const;
export const GOLD_GRADIENT = ['#F3D9AC', '#DDB074'] as const;

export const DEPTH_COLORS = {
  1: '#EBCB9F',
  2: '#D6A268',
  3: '#B27438',
  4: '#7E4A22',
} as const satisfies Record<Depth, string>;

/** The colours of levels 0.5 to 4.5, in half steps. */
export const HALF_STEP_COLORS = [
  '#F3E0C2',
  DEPTH_COLORS[1],
  '#E1B784',
  DEPTH_COLORS[2],
  '#C48B50',
  DEPTH_COLORS[3],
  '#985F2D',
  DEPTH_COLORS[4],
  '#663A19',
] as const;

export const BACKDROP_COLOR = 'rgba(12, 8, 5, 0.6)';
export const CARD_SHADOW = '0 4px 14px rgba(43, 26, 14, 0.06)';
export const OVERLAY_SHADOW = '0 8px 24px rgba(12, 8, 5, 0.28)';
