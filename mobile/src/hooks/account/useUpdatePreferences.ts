import type { Preferences } from '@ambo/core/account/preferences';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { preferencesOperation } from '@/services/account/preferencesOperation';
import { useSession } from '../app/useSession';

/** The change shows in `useUser` at once, offline too, and reaches the server through the queue. */
export function useUpdatePreferences(): (change: Partial<Preferences>) => void {
  const { syncQueue } = useSession();
  return useMutation({
    mutationFn: (change: Partial<Preferences>) =>
      syncQueue.enqueue(preferencesOperation, randomUUID(), change),
  }).mutate;
}
