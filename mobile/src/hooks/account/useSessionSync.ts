import { useEffect } from 'react';
import { syncUsagePeriods, syncUser } from '@/services/account/syncUser';
import { keepQueueFlushed } from '@/services/sync/connectivity';
import { useSession } from '../app/useSession';

export function useSessionSync(): void {
  const session = useSession();
  useEffect(() => syncUser(session), [session]);
  useEffect(() => syncUsagePeriods(session), [session]);
  useEffect(() => keepQueueFlushed(session), [session]);
}
