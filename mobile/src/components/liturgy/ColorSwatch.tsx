import type { LiturgicalColor } from '@ambo/core/liturgy/liturgicalDay';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getChapterColor, THEME_COLORS } from '@/constants/colors';

const { vine, white, accent, black } = THEME_COLORS.light;

/** Vestments have the same color in both themes. */
const SWATCH_COLORS: Record<LiturgicalColor, string> = {
  green: vine,
  red: getChapterColor(3),
  purple: getChapterColor(6),
  rose: THEME_COLORS.dark.danger,
  gold: accent,
  white,
  black,
};

export function ColorSwatch({ color, size }: { color: LiturgicalColor; size: number }): ReactNode {
  return (
    <View
      className="rounded-full border border-on-dark-muted"
      style={{ width: size, height: size, backgroundColor: SWATCH_COLORS[color] }}
    />
  );
}
