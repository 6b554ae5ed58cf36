import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GradientHeader } from './GradientHeader';
import { ScreenFooter } from './Screen';

interface GradientScreenProps {
  children: ReactNode;
  footer: ReactNode;
}

/** A full-height dark screen with centered content, for Welcome and for results. */
export function GradientScreen({ children, footer }: GradientScreenProps): ReactNode {
  return (
    <GradientHeader className="flex-1">
      <ScrollView contentContainerClassName="grow justify-center">
        <View className="items-center gap-4 px-5 py-4">{children}</View>
      </ScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </GradientHeader>
  );
}
