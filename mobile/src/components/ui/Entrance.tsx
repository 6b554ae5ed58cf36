import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

const DURATION_MS = 220;
const STAGGER_MS = 70;

interface EntranceProps {
  /** Position among the sections that enter together. */
  index?: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Fades a section in once. Reanimated skips this under the system's reduced-motion setting. */
export function Entrance({ index = 0, style, children }: EntranceProps): ReactNode {
  return (
    <Animated.View entering={FadeInDown.duration(DURATION_MS).delay(index * STAGGER_MS)} style={style}>
      {children}
    </Animated.View>
  );
}
