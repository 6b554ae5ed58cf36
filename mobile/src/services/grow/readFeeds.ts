import { idSchema, type Parser } from '@ambo/core/common/schemas';
import { type NewsItem, newsItemSchema, type VideoItem, videoItemSchema } from '@ambo/core/grow/items';
import {
  collection,
  documentId,
  type Firestore,
  getDocsFromServer,
  limit,
  orderBy,
  type Query,
  query,
  type QueryDocumentSnapshot,
  startAfter,
  where,
} from 'firebase/firestore';
import { rethrowFirestoreError } from '../firebase/firestoreError';
import { parseDocument } from '../firebase/listeners';
import { withTimeout } from '../sync/withTimeout';

const PAGE_SIZE = 20;
const MAX_SOURCE_COUNT = 30;
const READ_TIMEOUT_MS = 20_000;

/** The last document of the previous page, or `null` for the first page. */
export type PageCursor = QueryDocumentSnapshot | null;

export interface FeedPage<Item> {
  items: Item[];
  nextCursor: PageCursor;
}

async function readDocuments(documentQuery: Query): Promise<QueryDocumentSnapshot[]> {
  const snapshot = getDocsFromServer(documentQuery).catch(rethrowFirestoreError);
  return (await withTimeout(snapshot, READ_TIMEOUT_MS)).docs;
}

async function readPage<Item>(
  items: Query,
  schema: Parser<Item>,
  cursor: PageCursor,
): Promise<FeedPage<Item>> {
  const newestFirst = query(items, orderBy('publishedAt', 'desc'), limit(PAGE_SIZE));
  const documents = await readDocuments(cursor ? query(newestFirst, startAfter(cursor)) : newestFirst);
  return {
    items: documents.map((document) => parseDocument(schema, document)),
    nextCursor: documents[PAGE_SIZE - 1] ?? null,
  };
}

/** A `source` of `null` selects every source. */
export function readNewsPage(
  firestore: Firestore,
  source: string | null,
  cursor: PageCursor,
): Promise<FeedPage<NewsItem>> {
  const news = collection(firestore, 'newsItems');
  return readPage(
    source === null ? news : query(news, where('source', '==', source)),
    newsItemSchema,
    cursor,
  );
}

export function readVideoPage(
  firestore: Firestore,
  isShort: boolean,
  cursor: PageCursor,
): Promise<FeedPage<VideoItem>> {
  const videos = query(collection(firestore, 'videoItems'), where('isShort', '==', isShort));
  return readPage(videos, videoItemSchema, cursor);
}

export async function readVideo(firestore: Firestore, videoId: string): Promise<VideoItem | null> {
  if (!idSchema.safeParse(videoId).success) return null;
  const [document] = await readDocuments(
    query(collection(firestore, 'videoItems'), where(documentId(), '==', videoId), limit(1)),
  );
  return document ? parseDocument(videoItemSchema, document) : null;
}

/** The sources that have news, by name. Firestore has no DISTINCT, so this reads one story of each. */
export async function readNewsSources(firestore: Firestore): Promise<string[]> {
  const bySource = query(collection(firestore, 'newsItems'), orderBy('source'), limit(1));
  const sources: string[] = [];
  while (sources.length < MAX_SOURCE_COUNT) {
    const [document] = await readDocuments(query(bySource, startAfter(sources.at(-1) ?? '')));
    if (!document) break;
    sources.push(parseDocument(newsItemSchema, document).source);
  }
  return sources;
}
