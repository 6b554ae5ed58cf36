import { useColorScheme } from 'react-native';
import { type Colors, THEME_COLORS } from '@/constants/colors';
import { useAppState } from './useRuntime';

export function useColorSchemeName(): 'light' | 'dark' {
  const theme = useAppState((state) => state.appearance.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? systemScheme : theme;
}

/** For props that take a color value. Backgrounds and borders use classes instead. */
export function useColors(): Colors {
  return THEME_COLORS[useColorSchemeName()];
}
