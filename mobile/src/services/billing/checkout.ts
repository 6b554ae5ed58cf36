import { redeemReceiptCallable } from '@ambo/core/billing/callables';
import { getErrorCode } from '@ambo/core/common/errors';
import { updateCachedUser } from '../account/userCache';
import { callFunction } from '../firebase/callFunction';
import type { Session } from '../session/session';
import type { Billing, Product } from './billing';

/** `unconfirmed`: the store has the subscription, and the server has not yet answered its receipt. */
export type CheckoutStatus =
  'active' | 'unconfirmed' | 'cancelled' | 'pending' | 'refused' | 'nothingToRestore';

export async function redeemReceipt(session: Session, receipt: string): Promise<void> {
  await updateCachedUser(session, await callFunction(session.functions, redeemReceiptCallable, { receipt }));
}

async function completeCheckout(session: Session, receipt: string): Promise<CheckoutStatus> {
  try {
    await redeemReceipt(session, receipt);
    return 'active';
  } catch (error) {
    if (getErrorCode(error) === 'offline') return 'unconfirmed';
    throw error;
  }
}

export async function purchaseProduct(
  session: Session,
  billing: Billing,
  product: Product,
): Promise<CheckoutStatus> {
  const result = await billing.purchase(product, session.uid);
  return result.status === 'purchased' ? completeCheckout(session, result.receipt) : result.status;
}

export async function restorePurchase(session: Session, billing: Billing): Promise<CheckoutStatus> {
  const entitlement = await billing.restore();
  return entitlement ? completeCheckout(session, entitlement.receipt) : 'nothingToRestore';
}
