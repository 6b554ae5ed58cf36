export interface Product {
  id: string;
  period: 'monthly' | 'annual';
  /** Formatted by the store, in the currency of the user's store account. */
  price: string;
}

export type PurchaseResult =
  { status: 'purchased'; receipt: string } | { status: 'cancelled' | 'pending' | 'refused' };

/** The store's view of a current subscription. Only the server's verdict on `receipt` sets the tier. */
export interface Entitlement {
  receipt: string;
  expiresAt: number;
}

/** The phone's app store. */
export interface Billing {
  /** The store's page for changing or cancelling a subscription. `null` when no store is connected. */
  managementUrl: string | null;
  /** Empty when no store is connected. */
  getProducts: () => Promise<Product[]>;
  /** Shows the payment sheet. The store records `buyerId`, the user's uid, with the purchase. */
  purchase: (product: Product, buyerId: string) => Promise<PurchaseResult>;
  /** Asks the store for the account's subscription, which may prompt for a store password. */
  restore: () => Promise<Entitlement | null>;
  /** The subscription that the phone already knows of. It never prompts. */
  entitlement: () => Promise<Entitlement | null>;
}
