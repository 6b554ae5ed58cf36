import { getRemainingAngelMessages, getUtcMonth } from '@ambo/core/angel/quota';
import { usagePeriods } from '@/services/account/userCache';
import { useTier } from '../account/useUser';
import { useLocalQuery } from '../app/useLocalQuery';
import { useSession } from '../app/useSession';
import { useNow } from '../app/useNow';

/** `undefined` while the phone's storage is being read. */
export function useRemainingMessages(): number | undefined {
  const { uid, cache } = useSession();
  const tier = useTier();
  const month = getUtcMonth(new Date(useNow()));
  const { data: usedCount } = useLocalQuery({
    queryKey: ['angelCount', uid, month],
    queryFn: async () => (await cache.get(usagePeriods, month))?.angelCount ?? 0,
    sources: [usagePeriods.path],
  });
  return usedCount === undefined ? undefined : getRemainingAngelMessages(usedCount, tier);
}
