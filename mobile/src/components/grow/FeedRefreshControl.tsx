import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from '@/hooks/app/useTheme';

/** On Android the scroll view passes itself and its style to this element, so all props go through. */
export function FeedRefreshControl(props: RefreshControlProps): ReactNode {
  const { accentText, surface } = useColors();
  return (
    <RefreshControl
      tintColor={accentText}
      colors={[accentText]}
      progressBackgroundColor={surface}
      {...props}
    />
  );
}
