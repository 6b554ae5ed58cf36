export type PurchaseVerifier = object;

export const unconnectedPurchaseVerifier: PurchaseVerifier = {};
