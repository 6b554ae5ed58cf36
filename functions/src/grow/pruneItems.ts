import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const MAX_DELETIONS_PER_RUN = 400;

interface PruneOptions {
  collectionName: 'newsItems' | 'videoItems';
  cutoff: Date;
  isRetained?: (item: QueryDocumentSnapshot) => boolean;
}

/** Deletes the items published before `cutoff`, except those that `isRetained` accepts. */
export async function pruneItems(
  db: Firestore,
  { collectionName, cutoff, isRetained }: PruneOptions,
): Promise<void> {
  const expiredItems = await db
    .collection(collectionName)
    .where('publishedAt', '<', cutoff)
    // Newest first, so that retained items cannot fill the limit.
    .orderBy('publishedAt', 'desc')
    .limit(MAX_DELETIONS_PER_RUN)
    .get();
  const batch = db.batch();
  for (const item of expiredItems.docs) if (!isRetained?.(item)) batch.delete(item.ref);
  await batch.commit();
}
