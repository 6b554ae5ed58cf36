import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from '@ambo/core/groups/inviteCode';
import type { CollectionReference, Transaction } from 'firebase-admin/firestore';

export function generateInviteCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

/** A code that is not yet the id of a document in `codes`. The caller creates that document. */
export async function findUnusedInviteCode(
  transaction: Transaction,
  codes: CollectionReference,
): Promise<string> {
  const code = generateInviteCode();
  const existing = await transaction.get(codes.doc(code));
  return existing.exists ? findUnusedInviteCode(transaction, codes) : code;
}
