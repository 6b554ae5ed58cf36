import { getErrorCode } from '@ambo/core/common/errors';
import { skipToken, useQuery } from '@tanstack/react-query';
import { redeemReceipt } from '@/services/billing/checkout';
import { useUser } from '../account/useUser';
import { useServices } from '../app/useRuntime';
import { useSession } from '../app/useSession';

export const ENTITLEMENT_QUERY_KEY = ['entitlement'];
const ENTITLEMENT_POLL_INTERVAL_MS = 60_000;

/**
 * Redeems the store's subscription whenever it outlasts `plusExpiresAt`. That covers a renewal, an
 * approved pending purchase and a receipt that never reached the server. A refusal is not shown.
 */
export function useEntitlementSync(): void {
  const session = useSession();
  const { billing } = useServices();
  const { plusExpiresAt } = useUser();
  const { data: entitlement } = useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: () => billing.entitlement(),
    networkMode: 'always',
    refetchInterval: ENTITLEMENT_POLL_INTERVAL_MS,
  });

  const isRedeemable = entitlement && entitlement.expiresAt > (plusExpiresAt ?? 0);
  useQuery({
    // A store may sign the same period again on each read, so the receipt is not the key.
    queryKey: ['redemption', session.uid, entitlement?.expiresAt],
    queryFn: isRedeemable ? () => redeemReceipt(session, entitlement.receipt).then(() => null) : skipToken,
    staleTime: Infinity,
    // A refused receipt has no data, so it counts as stale and would be sent on every foreground.
    refetchOnWindowFocus: false,
    retry: (_failureCount, error) => getErrorCode(error) === 'offline',
  });
}
