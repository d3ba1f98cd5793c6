import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePalette, type Tone } from './palette';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '../../constants/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  const textStyle = TEXT_STYLES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(textStyle.fontSize)}
      style={[textStyle, { color: palette[tone], textAlign: align }, style]}
      {...props}
    />
  );
}
