import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useColors } from '@/hooks/app/useTheme';

const GLOW_RATIO = 1.5;

/** A gold halo behind a round child whose diameter is `size`. */
export function Glow({ size, children }: { size: number; children: ReactNode }): ReactNode {
  const { accent } = useColors();
  return (
    <View className="my-2 items-center justify-center">
      <View aria-hidden className="pointer-events-none absolute">
        <Svg width={size * GLOW_RATIO} height={size * GLOW_RATIO} viewBox="-1 -1 2 2">
          <Defs>
            <RadialGradient id="glow">
              <Stop offset={0.55} stopColor={accent} stopOpacity={0.22} />
              <Stop offset={1} stopColor={accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle r={1} fill="url(#glow)" />
        </Svg>
      </View>
      {children}
    </View>
  );
}
