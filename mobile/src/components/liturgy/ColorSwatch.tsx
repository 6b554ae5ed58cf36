import type { LiturgicalColor } from '@ambo/core/liturgy/liturgicalDay';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LITURGICAL_COLORS } from '@/constants/colors';

export function ColorSwatch({ color, size }: { color: LiturgicalColor; size: number }): ReactNode {
  return (
    <View
      className="rounded-full border border-on-dark-muted"
      style={{ width: size, height: size, backgroundColor: LITURGICAL_COLORS[color] }}
    />
  );
}
