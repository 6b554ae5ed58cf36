import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

const MIN_DRAG_DISTANCE = 12;

interface CollapseOnScroll {
  isCollapsed: boolean;
  scrollProps: Pick<ScrollViewProps, 'onScrollBeginDrag' | 'onScrollEndDrag'>;
}

/** Decides at the end of a drag, because resizing a list during one would feed back into it. */
export function useCollapseOnScroll(): CollapseOnScroll {
  const [isCollapsed, setIsCollapsed] = useState(false);
  const dragStartOffset = useRef(0);
  return {
    isCollapsed,
    scrollProps: {
      onScrollBeginDrag: ({ nativeEvent }) => {
        dragStartOffset.current = nativeEvent.contentOffset.y;
      },
      onScrollEndDrag: ({ nativeEvent }) => {
        const offset = nativeEvent.contentOffset.y;
        const distance = offset - dragStartOffset.current;
        if (offset <= 0) setIsCollapsed(false);
        else if (Math.abs(distance) > MIN_DRAG_DISTANCE) setIsCollapsed(distance > 0);
      },
    },
  };
}
