export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const RADII = { tile: 14, button: 18, card: 20, hero: 32, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const EASE_DURATION_MS = 600;
