// The widget library calls components outside React, where React Compiler's cache hook throws.
'use no memo';

import type { ReactElement } from 'react';
import { TextWidget, type TextWidgetStyle } from 'react-native-android-widget';

import { HERO_PALETTE } from '../../../constants/colors';
import { TEXT_STYLES, type TextVariant } from '../../../constants/typography';

interface FixedTextProps {
  text: string;
  variant: TextVariant;
  tone?: keyof typeof HERO_PALETTE;
  style?: TextWidgetStyle;
}

/** Ignores the system font scale, because a widget can neither grow nor scroll. */
export function FixedText({ text, variant, tone = 'text', style }: FixedTextProps): ReactElement {
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return (
    <TextWidget
      text={text}
      allowFontScaling={false}
      style={{ fontFamily, fontSize, color: HERO_PALETTE[tone], ...style }}
    />
  );
}
