import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const TIMING = { duration: 220 };

export function Collapsible({
  isCollapsed,
  children,
}: {
  isCollapsed: boolean;
  children: ReactNode;
}): ReactNode {
  const [contentHeight, setContentHeight] = useState(0);
  // A negative margin slides the content out without changing the height that it reports.
  const slideStyle = useAnimatedStyle(() => ({
    marginTop: withTiming(isCollapsed ? -contentHeight : 0, TIMING),
    opacity: withTiming(isCollapsed ? 0 : 1, TIMING),
  }));
  return (
    <View aria-hidden={isCollapsed} className="overflow-hidden">
      <Animated.View
        style={slideStyle}
        onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
      >
        {children}
      </Animated.View>
    </View>
  );
}
