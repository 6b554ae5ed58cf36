import { z } from 'zod/v3';
import { userSchema } from '../account/user';

/** A signed App Store transaction, with its certificate chain, is about 6,000 characters. */
const MAX_RECEIPT_LENGTH = 32_000;

export const redeemReceiptCallable = {
  name: 'redeemReceipt',
  input: z.object({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }).strict(),
  output: userSchema.pick({ tier: true, plusExpiresAt: true }),
};
