import type { PurchaseVerifier } from '../../functions/src/billing/purchaseVerifier';
import { parseFakeReceipt } from '../fakeReceipt';

export function createFakePurchaseVerifier(): PurchaseVerifier {
  return {
    verifyReceipt: async (receipt) => {
      const purchase = parseFakeReceipt(receipt);
      return purchase && { ...purchase, expiresAt: new Date(purchase.expiresAt) };
    },
  };
}
