import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const DOT_DELAYS_MS = [0, 160, 320];

function PulsingDot({ delayMs }: { delayMs: number }): ReactNode {
  const opacity = useSharedValue(0.4);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => {
    opacity.value = withDelay(delayMs, withRepeat(withTiming(1, { duration: 480 }), -1, true));
  }, [opacity, delayMs]);
  return (
    <Animated.View style={pulseStyle}>
      <View className="size-2 rounded-full bg-accent-text" />
    </Animated.View>
  );
}

export function TypingIndicator(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('angel.typing')}
      className="flex-row gap-1.5 self-start rounded-card rounded-bl border border-border bg-surface p-4"
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <PulsingDot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}
