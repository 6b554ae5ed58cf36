import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

export const PAGE_SIZE = 500;

/** Yields every result of `query` in pages, reading each document once. */
export async function* scanQuery(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  let pageQuery = query;
  for (;;) {
    const { docs } = await pageQuery.limit(PAGE_SIZE).get();
    if (docs.length > 0) yield docs;
    if (docs.length < PAGE_SIZE) return;
    pageQuery = query.startAfter(docs.at(-1));
  }
}
