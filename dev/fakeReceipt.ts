import { addMonths } from 'date-fns/addMonths';
import { z } from 'zod/v3';

const ISSUER = 'fake-store';

const fakeReceiptSchema = z.object({
  issuer: z.literal(ISSUER),
  subscriptionId: z.string(),
  buyerId: z.string().nullable(),
  expiresAt: z.number(),
});
export type FakePurchase = Omit<z.infer<typeof fakeReceiptSchema>, 'issuer'>;

/** The defaults describe a new subscription that lasts a month. */
export function createFakeReceipt({
  buyerId = null,
  subscriptionId = Math.random().toString(36),
  expiresAt = addMonths(new Date(), 1).getTime(),
}: Partial<FakePurchase> = {}): string {
  return JSON.stringify({ issuer: ISSUER, subscriptionId, buyerId, expiresAt });
}

/** Returns `null` for any text that `createFakeReceipt` did not produce. */
export function parseFakeReceipt(receipt: string): FakePurchase | null {
  try {
    return fakeReceiptSchema.parse(JSON.parse(receipt));
  } catch {
    return null;
  }
}
