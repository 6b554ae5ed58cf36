import { isDeepStrictEqual } from 'node:util';
import { type DocumentReference, type Firestore, Timestamp } from 'firebase-admin/firestore';
import type { IngestedItem } from './parsing/parseFeedFile';

function getItemReference(db: Firestore, item: IngestedItem): DocumentReference {
  return db.collection('embedUrl' in item ? 'videoItems' : 'newsItems').doc(item.id);
}

/** Writes the items that are new or changed, and returns their count. */
export async function storeItems(db: Firestore, items: IngestedItem[]): Promise<number> {
  if (items.length === 0) return 0;
  const snapshots = await db.getAll(...items.map((item) => getItemReference(db, item)));
  const batch = db.batch();
  let writeCount = 0;

  for (const [index, item] of items.entries()) {
    const stored = snapshots[index]?.data();
    // An item that two sources list stays with the first, or each run would write it twice.
    if (stored && stored.source !== item.source) continue;
    // A date never moves forward, so an item that is undated or redated sinks like any other.
    const publishedAt = Math.min(item.publishedAt, stored?.publishedAt.toMillis() ?? Infinity);
    const fields = { ...item, publishedAt: Timestamp.fromMillis(publishedAt) };
    if (isDeepStrictEqual(stored, fields)) continue;
    batch.set(getItemReference(db, item), fields);
    writeCount += 1;
  }
  if (writeCount > 0) await batch.commit();
  return writeCount;
}
