import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { THEME_COLORS } from '@/constants/colors';
import { ColorSchemeContext, usePreferredColorScheme } from '@/hooks/app/useTheme';
import { ToastHost } from '../ui/ToastHost';

/** Applies the theme to NativeWind's variables, the navigator and the status bar, then hides the splash screen. */
export function ThemedRoot({ children }: { children: ReactNode }): ReactNode {
  const colorScheme = usePreferredColorScheme();
  const isDark = colorScheme === 'dark';
  const colors = THEME_COLORS[colorScheme];
  const variables = useMemo(
    () => vars(Object.fromEntries(Object.entries(colors).map(([token, value]) => [`--${token}`, value]))),
    [colors],
  );
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background, card: colors.surface },
    };
  }, [isDark, colors]);
  useEffect(() => hideSplashScreen(), []);

  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <View className="flex-1 bg-background" style={variables}>
            <StatusBar style={isDark ? 'light' : 'dark'} />
            <ColorSchemeContext value={colorScheme}>
              {children}
              <ToastHost />
            </ColorSchemeContext>
          </View>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
