import type { NewsItem, VideoItem } from '@ambo/core/grow/items';
import { getEmbedUrl } from '@ambo/core/grow/urls';
import { decodeBuffer } from 'encoding-sniffer';
import type { FeedFile } from '../downloadFeed';
import { findImageUrl } from './findImageUrl';
import { parseFeedDate } from './parseFeedDate';
import { convertToPlainText } from './plainText';
import { type FeedEntry, readEntries } from './readEntries';
import { getArticleId, removeTrackingParameters, resolveBaseUrl, resolveWebUrl } from './urls';

const TITLE_PREFIX = /^.{0,300}/u;
const YOUTUBE_ID = /^[\w-]{11}$/;

export type IngestedItem = NewsItem | VideoItem;

interface ParseOptions {
  now: Date;
  /** Defaults to the feed's own title. */
  sourceName?: string;
}

interface ParsedFeed {
  items: IngestedItem[];
  /** One for each entry that was skipped or whose date was replaced. */
  warnings: string[];
}

function readTitle({ title, description }: FeedEntry): string {
  // RSS allows an item with a description and no title.
  const text = convertToPlainText(title) || convertToPlainText(description);
  if (!text) throw new Error('it has neither a title nor a description');
  const prefix = text.match(TITLE_PREFIX)?.[0];
  return prefix === text ? text : `${prefix}…`;
}

function createItem(
  entry: FeedEntry,
  feedBaseUrl: string | undefined,
  { source, publishedAt }: Pick<IngestedItem, 'source' | 'publishedAt'>,
): IngestedItem {
  const link = resolveWebUrl(entry.link, resolveBaseUrl([feedBaseUrl, entry.xmlBase]));
  if (!link) throw new Error(`link ${JSON.stringify(entry.link ?? '')} is not an http or https URL`);
  const title = readTitle(entry);
  // Without an `xml:base`, an image is relative to the page that the entry was taken from.
  const entryBaseUrl = resolveWebUrl(entry.xmlBase, feedBaseUrl) ?? link;
  const imageUrl = findImageUrl(entry, resolveWebUrl(entry.contentBase, entryBaseUrl) ?? entryBaseUrl);

  const { youTubeId } = entry;
  if (youTubeId === undefined) {
    const url = removeTrackingParameters(link);
    return { id: getArticleId(url), source, title, url, publishedAt, imageUrl: imageUrl ?? null };
  }
  if (!YOUTUBE_ID.test(youTubeId)) throw new Error(`yt:videoId "${youTubeId}" is not a YouTube id`);
  return {
    id: `yt-${youTubeId}`,
    source,
    title,
    embedUrl: getEmbedUrl(youTubeId),
    thumbnailUrl: imageUrl ?? `https://i.ytimg.com/vi/${youTubeId}/hqdefault.jpg`,
    isShort: new URL(link).pathname.startsWith('/shorts/'),
    publishedAt,
  };
}

/** The feed's valid items, each once. A missing, unreadable or future date becomes `now`. */
export function parseFeedFile(file: FeedFile, { now, sourceName }: ParseOptions): ParsedFeed {
  const feed = readEntries(decodeBuffer(file.bytes, { defaultEncoding: file.charset ?? 'utf-8' }));
  const source = sourceName ?? convertToPlainText(feed.title);
  const baseUrl = resolveBaseUrl([file.url, ...feed.baseReferences]);
  const itemsById = new Map<string, IngestedItem>();
  const warnings: string[] = [];

  for (const [index, entry] of feed.entries.entries()) {
    const date = entry.dates.map(parseFeedDate).find((instant) => instant !== undefined) ?? Infinity;
    try {
      const item = createItem(entry, baseUrl, { source, publishedAt: Math.min(date, now.getTime()) });
      if (!itemsById.has(item.id)) itemsById.set(item.id, item);
      if (item.publishedAt !== date) {
        const dateText = entry.dates.find(Boolean) ?? '';
        warnings.push(`Entry ${index + 1}: date "${dateText}" is missing, unreadable or in the future`);
      }
    } catch (error) {
      warnings.push(`Entry ${index + 1} skipped: ${error instanceof Error ? error.message : error}`);
    }
  }
  return { items: [...itemsById.values()], warnings };
}
