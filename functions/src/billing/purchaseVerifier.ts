export interface VerifiedPurchase {
  /** The same for every renewal of one subscription. */
  subscriptionId: string;
  /** The uid that the app passed to `Billing.purchase`, or `null` for a purchase made outside the app. */
  buyerId: string | null;
  /** The end of the paid period. For a refunded purchase, the time of the refund. */
  expiresAt: Date;
}

export interface PurchaseVerifier {
  /** Resolves to `null` unless the store issued `receipt` for this app. Rejects if the store gives no answer. */
  verifyReceipt: (receipt: string) => Promise<VerifiedPurchase | null>;
}

export const unconnectedPurchaseVerifier: PurchaseVerifier = { verifyReceipt: async () => null };
