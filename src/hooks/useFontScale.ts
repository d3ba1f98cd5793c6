import { useWindowDimensions } from 'react-native';

import { getMaxFontScale, TEXT_STYLES } from '../constants/typography';

/** The scale at which body text is drawn, for a column that must grow with its text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, getMaxFontScale(TEXT_STYLES.body.fontSize));
}
