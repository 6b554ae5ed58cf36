import { addMonths } from 'date-fns/addMonths';
import type { Billing, Entitlement, Product, PurchaseResult } from '@/services/billing/billing';
import { createFakeReceipt, type FakePurchase } from '../fakeReceipt';
import { type Choice, createChoice } from './createChoice';

const PENDING_APPROVAL_DELAY_MS = 30_000;

const PRODUCTS: Product[] = [
  { id: 'plus.annual', period: 'annual', price: '$39.99' },
  { id: 'plus.monthly', period: 'monthly', price: '$4.99' },
];

type PurchaseStatus = PurchaseResult['status'];

export interface FakeStoreOption {
  label: string;
  status: PurchaseStatus;
}

export interface FakeBilling extends Billing {
  /** Asks for the outcome of each purchase, unless `setPurchaseStatus` has fixed it. */
  choice: Choice<FakeStoreOption>;
  setPurchaseStatus: (status: PurchaseStatus) => void;
  approvePendingPurchase: () => void;
  /** Gives the store account a subscription, as a renewal or a purchase on another phone would. */
  setSubscription: (purchase: Partial<FakePurchase> & { expiresAt: number }) => void;
}

function createEntitlement(purchase: Partial<FakePurchase> & { expiresAt: number }): Entitlement {
  return { receipt: createFakeReceipt(purchase), expiresAt: purchase.expiresAt };
}

/** A `productsFault` of `hang` or `error` makes `getProducts` never settle, or reject. */
export function createFakeBilling(productsFault: string | null = null): FakeBilling {
  const choice = createChoice<FakeStoreOption>();
  let fixedStatus: PurchaseStatus | undefined;
  let subscription: Entitlement | null = null;
  let pendingSubscription: Entitlement | null = null;

  function approvePendingPurchase(): void {
    subscription = pendingSubscription;
  }

  async function requestStatus(): Promise<PurchaseStatus> {
    const status = (await choice.requestChoice())?.status ?? 'cancelled';
    if (status === 'pending') setTimeout(approvePendingPurchase, PENDING_APPROVAL_DELAY_MS);
    return status;
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    return subscription && subscription.expiresAt > Date.now() ? subscription : null;
  }

  return {
    managementUrl: 'https://store.example/subscriptions',
    getProducts: async () => {
      if (productsFault === 'error') throw new Error('getProducts failed because productsFault is "error"');
      return productsFault === 'hang' ? new Promise(() => {}) : PRODUCTS;
    },
    purchase: async ({ period }, buyerId) => {
      const status = fixedStatus ?? (await requestStatus());
      const expiresAt = addMonths(new Date(), period === 'annual' ? 12 : 1).getTime();
      const entitlement = createEntitlement({ buyerId, expiresAt });
      if (status === 'pending') pendingSubscription = entitlement;
      if (status !== 'purchased') return { status };
      subscription = entitlement;
      return { status, receipt: entitlement.receipt };
    },
    restore: getEntitlement,
    entitlement: getEntitlement,
    choice,
    approvePendingPurchase,
    setPurchaseStatus: (status) => {
      fixedStatus = status;
    },
    setSubscription: (purchase) => {
      subscription = createEntitlement(purchase);
    },
  };
}
