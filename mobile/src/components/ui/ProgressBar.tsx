import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  /** Replaces the accent color. */
  color?: string;
}

export function ProgressBar({ label, value, max, color }: ProgressBarProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className="h-2.5 overflow-hidden rounded-full bg-border"
    >
      <View
        className="h-full rounded-full bg-accent"
        style={[{ width: `${(100 * value) / max}%` }, color !== undefined && { backgroundColor: color }]}
      />
    </View>
  );
}
