import type { PurchaseVerifier } from '../../functions/src/billing/purchaseVerifier';

export function createFakePurchaseVerifier(): PurchaseVerifier {
  return {};
}
