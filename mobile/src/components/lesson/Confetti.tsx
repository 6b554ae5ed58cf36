import { type ReactNode, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { ROSE_WINDOW_COLORS } from '@/constants/colors';

const PIECE_COUNT = 36;
const FALL_DURATION_MS = 3200;
const STAGGER_MS = 45;
/** Multiples of this fraction spread evenly over [0, 1) with no visible pattern. */
const GOLDEN_RATIO_FRACTION = 0.618;
const { inner, middle, outer } = ROSE_WINDOW_COLORS;
const COLORS = [...inner, ...middle, ...inner, ...outer.slice(0, 2)];

function ConfettiPiece({ index }: { index: number }): ReactNode {
  const { width, height } = useWindowDimensions();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withDelay(index * STAGGER_MS, withTiming(1, { duration: FALL_DURATION_MS }));
  }, [index, progress]);
  const fallStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.value ** 3,
    transform: [
      { translateY: progress.value * height * 0.8 },
      { rotate: `${index * 40 + progress.value * 540}deg` },
    ],
  }));
  const pieceStyle = {
    position: 'absolute',
    top: -20,
    left: ((index * GOLDEN_RATIO_FRACTION) % 1) * width,
    width: 8,
    height: 14,
    borderRadius: 3,
    backgroundColor: COLORS[index % COLORS.length],
  } as const;
  return <Animated.View style={[pieceStyle, fallStyle]} />;
}

/** Falls once over the screen. Under reduced motion Reanimated skips to the end, where it is invisible. */
export function Confetti(): ReactNode {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} />
      ))}
    </View>
  );
}
