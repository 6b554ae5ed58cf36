import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HEADER_GRADIENT } from '@/constants/colors';

/** Fills its parent with the header gradient, or with `color` fading toward it. */
export function Gradient({ color }: { color?: string }): ReactNode {
  if (!color) return <LinearGradient colors={HEADER_GRADIENT} style={StyleSheet.absoluteFill} />;
  return (
    <LinearGradient
      colors={[color, HEADER_GRADIENT[1]]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1.3, y: 1.3 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
