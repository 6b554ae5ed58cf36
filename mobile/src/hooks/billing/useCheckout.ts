import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { Product } from '@/services/billing/billing';
import { type CheckoutStatus, purchaseProduct, restorePurchase } from '@/services/billing/checkout';
import { useServices } from '../app/useRuntime';
import { useSession } from '../app/useSession';
import { ENTITLEMENT_QUERY_KEY } from './useEntitlementSync';

export type Checkout = UseMutationResult<CheckoutStatus, Error, Product | 'restore'>;

/** Buys a product or restores a purchase. One mutation serves both, so only the latest outcome shows. */
export function useCheckout(): Checkout {
  const session = useSession();
  const { billing } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (target) =>
      target === 'restore' ? restorePurchase(session, billing) : purchaseProduct(session, billing, target),
    meta: { isErrorHandled: true },
    onSuccess: (status) => {
      if (status === 'unconfirmed') void queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
    },
  });
}
