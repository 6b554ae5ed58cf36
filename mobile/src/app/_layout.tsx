import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { ThemedRoot } from '@/components/app/ThemedRoot';
import { useAppState } from '@/hooks/app/useRuntime';

export { RouteError as ErrorBoundary } from '@/components/app/RouteError';

export default function RootLayout(): ReactNode {
  const isSignedIn = useAppState((state) => state.session !== null);
  return (
    <ThemedRoot>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
      </Stack>
    </ThemedRoot>
  );
}
