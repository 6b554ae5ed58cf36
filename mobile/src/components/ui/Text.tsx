import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorToken } from '@/constants/colors';
import type { TextVariant } from '@/constants/typography';
import { useTextStyle } from '@/hooks/app/useTextStyle';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Limits the combined text scale, for text whose container cannot grow. */
  maxScale?: number;
}

export function Text({ variant = 'body', color = 'text', maxScale, style, ...props }: TextProps): ReactNode {
  const textStyle = useTextStyle(variant, color, maxScale);
  return (
    <NativeText
      maxFontSizeMultiplier={textStyle.maxFontSizeMultiplier}
      style={[textStyle.style, style]}
      {...props}
    />
  );
}
