import type { Transaction } from 'firebase-admin/firestore';
import type { Context, TriggerDefinition } from '../runtime/definitions';
import { queryLeaders } from './groupDocuments';

const MAX_DELETED_LEADER_COUNT = 200;
const MAX_DELETED_DOCUMENT_COUNT = 10;

/**
 * Returns the writes that delete a group, its invite code, its image and its leaders' memberships.
 * They also start `eraseDeletedGroup`, which erases the rest, however much there is.
 */
export async function prepareGroupDeletion(
  transaction: Transaction,
  { db, now }: Context,
  groupId: string,
): Promise<() => void> {
  const queries = [
    queryLeaders(db, groupId, MAX_DELETED_LEADER_COUNT),
    ...['inviteCodes', 'images'].map((path) =>
      db.collection(path).where('groupId', '==', groupId).limit(MAX_DELETED_DOCUMENT_COUNT),
    ),
  ];
  const results = await Promise.all(queries.map((query) => transaction.get(query.select())));

  return () => {
    for (const { ref } of results.flatMap(({ docs }) => docs)) transaction.delete(ref);
    transaction.delete(db.doc(`groups/${groupId}`));
    transaction.set(db.doc(`groupDeletions/${groupId}`), { requestedAt: now });
  };
}

export const eraseDeletedGroup: TriggerDefinition = {
  kind: 'trigger',
  event: 'created',
  document: 'groupDeletions/{groupId}',
  getOptions: () => ({ timeoutSeconds: 540 }),
  handle: async ({ db }, { params: { groupId } }) => {
    const deletion = await db.doc(`groupDeletions/${groupId}`).get();
    if (!deletion.exists) return;
    // Memberships go first, so that nobody can add a document while the rest is erased.
    await db.recursiveDelete(db.collection(`groups/${groupId}/memberships`));
    await db.recursiveDelete(db.doc(`groups/${groupId}`));
    await deletion.ref.delete();
  },
};
