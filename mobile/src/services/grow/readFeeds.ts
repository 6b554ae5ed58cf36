import { idSchema, type Parser } from '@ambo/core/common/schemas';
import {
  type FeedItem,
  type NewsItem,
  newsItemSchema,
  type VideoItem,
  videoItemSchema,
} from '@ambo/core/grow/items';
import {
  collection,
  documentId,
  type Firestore,
  limit,
  orderBy,
  type Query,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { listenToQuery } from '../firebase/listeners';
import { waitForResult } from '../sync/waitForResult';
import { withTimeout } from '../sync/withTimeout';

const PAGE_SIZE = 20;
const MAX_SOURCE_COUNT = 30;
const READ_TIMEOUT_MS = 20_000;

/** The last item of the previous page, or `null` for the first page. */
export type PageCursor = FeedItem | null;

export interface FeedPage<Item> {
  items: Item[];
  nextCursor: PageCursor;
}

function readItems<Item>(itemQuery: Query, schema: Parser<Item>): Promise<Item[]> {
  const items = waitForResult<Item[]>((callbacks) => listenToQuery(itemQuery, { schema, ...callbacks }));
  return withTimeout(items, READ_TIMEOUT_MS);
}

async function readPage<Item extends FeedItem>(
  itemQuery: Query,
  schema: Parser<Item>,
  cursor: PageCursor,
): Promise<FeedPage<Item>> {
  const firstPage = query(
    itemQuery,
    orderBy('publishedAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(PAGE_SIZE),
  );
  const page = cursor ? query(firstPage, startAfter(new Date(cursor.publishedAt), cursor.id)) : firstPage;
  const items = await readItems(page, schema);
  return { items, nextCursor: items[PAGE_SIZE - 1] ?? null };
}

/** A `source` of `null` selects every source. */
export function readNewsPage(
  firestore: Firestore,
  source: string | null,
  cursor: PageCursor,
): Promise<FeedPage<NewsItem>> {
  const allNews = collection(firestore, 'newsItems');
  const news = source === null ? allNews : query(allNews, where('source', '==', source));
  return readPage(news, newsItemSchema, cursor);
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
  const lookup = query(collection(firestore, 'videoItems'), where(documentId(), '==', videoId), limit(1));
  const [video] = await readItems(lookup, videoItemSchema);
  return video ?? null;
}

/** The sources that have news, by name. Firestore has no DISTINCT, so this reads one story of each. */
export async function readNewsSources(firestore: Firestore): Promise<string[]> {
  const bySource = query(collection(firestore, 'newsItems'), orderBy('source'), limit(1));
  const sources: string[] = [];
  while (sources.length < MAX_SOURCE_COUNT) {
    const [story] = await readItems(query(bySource, startAfter(sources.at(-1) ?? '')), newsItemSchema);
    if (!story) break;
    sources.push(story.source);
  }
  return sources;
}
