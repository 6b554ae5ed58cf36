import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionLabel } from '../ui/SectionLabel';

export function ProfileSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-2.5 pt-1">
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}
