import type { TextStyle } from 'react-native';
import type { ColorToken } from '@/constants/colors';
import { MAX_TEXT_SCALE, TEXT_SCALES, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useAppState } from './useRuntime';
import { useColors } from './useTheme';

export function useTextScale(): number {
  return TEXT_SCALES[useAppState((state) => state.appearance.textSize)];
}

/** The props that size and color a `Text` or a `TextInput`, given the text-size setting. */
export function useTextStyle(
  variant: TextVariant,
  color: ColorToken,
  maxScale: number = MAX_TEXT_SCALE,
): { style: TextStyle; maxFontSizeMultiplier: number } {
  const colors = useColors();
  const scale = Math.min(useTextScale(), maxScale);
  const { fontFamily, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return {
    style: { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale, color: colors[color] },
    maxFontSizeMultiplier: maxScale / scale,
  };
}
