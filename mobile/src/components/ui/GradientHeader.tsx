import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from './Gradient';

interface GradientHeaderProps {
  children: ReactNode;
  className?: string;
}

/** The dark area at the top of a screen. It clears the status bar and turns its text white. */
export function GradientHeader({ children, className = 'gap-4 px-5 pb-4' }: GradientHeaderProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View className={className} style={{ paddingTop: top + 12 }}>
      {isFocused && <StatusBar style="light" />}
      <Gradient />
      {children}
    </View>
  );
}
