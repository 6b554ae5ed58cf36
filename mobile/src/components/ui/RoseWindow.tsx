import { LESSONS } from '@ambo/core/learn/catalog';
import { MAX_MASTERY } from '@ambo/core/learn/lesson';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import { ROSE_WINDOW_COLORS, THEME_COLORS } from '@/constants/colors';
import {
  PANE_OPACITIES,
  ROSE_WINDOW_CROSS_PATH,
  ROSE_WINDOW_PANES,
  ROSE_WINDOW_VIEW_BOX,
} from '@/constants/roseWindow';

const { ground, line, inner } = ROSE_WINDOW_COLORS;

interface RoseWindowProps {
  size: number;
  /** Omit it to light every pane. */
  masteryByLessonId?: Record<string, number>;
  /** The course index of a pane that lights up after a moment. */
  highlightedIndex?: number;
}

export const RoseWindow = memo(function RoseWindow({
  size,
  masteryByLessonId,
  highlightedIndex,
}: RoseWindowProps): ReactNode {
  const masteries = LESSONS.map(({ id }) => (masteryByLessonId ? (masteryByLessonId[id] ?? 0) : MAX_MASTERY));
  const highlightedPane = highlightedIndex === undefined ? undefined : ROSE_WINDOW_PANES[highlightedIndex];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={ROSE_WINDOW_VIEW_BOX}>
        <Circle r={98.5} fill={ground} stroke={line} strokeWidth={2} />
        {ROSE_WINDOW_PANES.map(({ path, transform, color }, index) => (
          <Path
            key={index}
            d={path}
            transform={transform}
            fill={color}
            fillOpacity={PANE_OPACITIES[index === highlightedIndex ? 0 : (masteries[index] ?? 0)]}
            stroke={line}
            strokeWidth={0.8}
            strokeOpacity={masteries[index] ? 1 : 0.3}
          />
        ))}
        <Circle r={14} fill={inner[0]} stroke={ground} strokeWidth={2.5} />
        <Path d={ROSE_WINDOW_CROSS_PATH} stroke={ground} strokeWidth={2.6} strokeLinecap="round" />
      </Svg>
      {highlightedPane && (
        <Animated.View entering={FadeIn.delay(300).duration(700)} style={StyleSheet.absoluteFill}>
          <Svg width={size} height={size} viewBox={ROSE_WINDOW_VIEW_BOX}>
            <Path
              d={highlightedPane.path}
              transform={highlightedPane.transform}
              fill={highlightedPane.color}
              stroke={THEME_COLORS.dark.white}
              strokeWidth={1.5}
            />
          </Svg>
        </Animated.View>
      )}
    </View>
  );
});
