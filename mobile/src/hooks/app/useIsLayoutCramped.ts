import { useWindowDimensions } from 'react-native';
import { useTextScale } from './useTextStyle';

/** The screen width, in points at the default text size, below which rows should stack. */
const MIN_ROW_WIDTH = 290;

export function useIsLayoutCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (useTextScale() * fontScale) < MIN_ROW_WIDTH;
}
