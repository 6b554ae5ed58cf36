import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function Screen({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-1 bg-background">{children}</View>;
}

/** Scrolling content with the gutter. It keeps a focused field above the keyboard. */
export function ScreenBody({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={48}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: 16,
        padding: 20,
        paddingTop: 16,
        paddingBottom: bottom + 20,
      }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** Actions pinned above the home bar. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="gap-2 px-5 pt-3" style={{ paddingBottom: Math.max(bottom, 16) }}>
      {children}
    </View>
  );
}
