import { type RefObject, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

const BOTTOM_MARGIN = 12;

interface RevealAnswer {
  scrollView: RefObject<ScrollView | null>;
  onViewportLayout: (event: LayoutChangeEvent) => void;
  onOptionsLayout: (event: LayoutChangeEvent) => void;
  onRightOptionLayout: (event: LayoutChangeEvent) => void;
}

/** The feedback panel shrinks the viewport. This then scrolls the last right option into view. */
export function useRevealAnswer(isChecked: boolean): RevealAnswer {
  const scrollView = useRef<ScrollView>(null);
  const optionsTop = useRef(0);
  const rightOptionBottom = useRef(0);
  return {
    scrollView,
    onViewportLayout: ({ nativeEvent: { layout } }) => {
      const y = optionsTop.current + rightOptionBottom.current + BOTTOM_MARGIN - layout.height;
      if (isChecked) scrollView.current?.scrollTo({ y: Math.max(0, y) });
    },
    onOptionsLayout: ({ nativeEvent: { layout } }) => {
      optionsTop.current = layout.y;
    },
    onRightOptionLayout: ({ nativeEvent: { layout } }) => {
      rightOptionBottom.current = Math.max(rightOptionBottom.current, layout.y + layout.height);
    },
  };
}
