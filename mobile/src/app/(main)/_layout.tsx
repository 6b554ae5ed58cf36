import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { BackgroundTasks } from '@/components/app/BackgroundTasks';
import { ProfileGate } from '@/components/app/ProfileGate';
import { PushOverlay } from '@/components/push/PushOverlay';
import { useAppState } from '@/hooks/app/useRuntime';
import { SessionContext } from '@/hooks/app/useSession';

export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  const session = useAppState((state) => state.session);
  if (!session) return null;
  return (
    <SessionContext key={session.uid} value={session}>
      <ProfileGate>
        <BottomSheetModalProvider>
          <Stack screenOptions={{ headerShown: false }} />
          <BackgroundTasks />
          <PushOverlay />
        </BottomSheetModalProvider>
      </ProfileGate>
    </SessionContext>
  );
}
