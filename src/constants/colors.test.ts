import { DARK_PALETTE, GOLD_GRADIENT, HERO_GRADIENT, HERO_PALETTE, LIGHT_PALETTE } from './colors';

const MIN_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function computeLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function computeMinContrast(textColors: readonly string[], surfaceColors: readonly string[]) {
  const ratios = textColors.flatMap((text) =>
    surfaceColors.map(
      (surface) => (computeLuminance(text) + 0.05) / (computeLuminance(surface) + 0.05),
    ),
  );
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

test.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('every %s text colour has enough contrast on every surface', (_, palette) => {
  const { text, secondaryText, accent, success, warning, error, background, card, inset } = palette;
  const textColors = [text, secondaryText, accent, success, warning, error];

  expect(computeMinContrast(textColors, [background, card, inset])).toBeGreaterThan(MIN_CONTRAST);
});

test('hero text has enough contrast across the gradient', () => {
  const textColors = [HERO_PALETTE.text, HERO_PALETTE.secondaryText, HERO_PALETTE.accent];

  expect(computeMinContrast(textColors, HERO_GRADIENT)).toBeGreaterThan(MIN_CONTRAST);
});

test('the gold button’s label has enough contrast across the gradient', () => {
  expect(computeMinContrast([HERO_PALETTE.onAccent], GOLD_GRADIENT)).toBeGreaterThan(MIN_CONTRAST);
});
