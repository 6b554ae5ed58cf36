import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { type Colors, THEME_COLORS } from '@/constants/colors';
import { useAppState } from './useRuntime';

type ColorSchemeName = keyof typeof THEME_COLORS;

export const ColorSchemeContext = createContext<ColorSchemeName>('light');

/** The stored theme, or the system's. Only the root calls this; the rest read its context. */
export function usePreferredColorScheme(): ColorSchemeName {
  const theme = useAppState((state) => state.appearance.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? systemScheme : theme;
}

export function useColorSchemeName(): ColorSchemeName {
  return use(ColorSchemeContext);
}

/** For props that take a color value. Backgrounds and borders use classes instead. */
export function useColors(): Colors {
  return THEME_COLORS[useColorSchemeName()];
}
