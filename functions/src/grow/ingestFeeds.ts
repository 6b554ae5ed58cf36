import { subDays } from 'date-fns/subDays';
import { logger } from 'firebase-functions/logger';
import type { Context, JobDefinition } from '../runtime/definitions';
import { downloadFeed } from './downloadFeed';
import type { FeedSource } from '@ambo/core/grow/feedSources';
import { pruneItems } from './pruneItems';
import { storeItems } from './storeItems';

/** YouTube's terms allow its data to be stored for 30 days without a refresh. */
const RETENTION_DAYS = 30;

/** Returns the ids of the source's current items. */
async function ingestSource({ db, now }: Context, source: FeedSource, cutoff: Date): Promise<string[]> {
  const file = await downloadFeed(source.url);
  const { parseFeedFile } = await import('./parsing/parseFeedFile');
  const { items, warnings } = parseFeedFile(file, { now, sourceName: source.name });
  const currentItems = items.filter(({ publishedAt }) => publishedAt >= cutoff.getTime());
  const writeCount = await storeItems(db, currentItems);
  logger.info('Feed ingested', { source: source.name, itemCount: items.length, writeCount, warnings });
  return currentItems.map(({ id }) => id);
}

async function ingestSources(context: Context): Promise<void> {
  const cutoff = subDays(context.now, RETENTION_DAYS);
  const listedIds = new Set<string>();
  const failedSourceNames = new Set<string>();

  for (const source of context.services.feedSources) {
    try {
      for (const id of await ingestSource(context, source, cutoff)) listedIds.add(id);
    } catch (error) {
      failedSourceNames.add(source.name);
      logger.warn('Feed failed', { source: source.name, reason: String(error) });
    }
  }

  await pruneItems(context.db, { collectionName: 'videoItems', cutoff });
  await pruneItems(context.db, {
    collectionName: 'newsItems',
    cutoff,
    // An undated story that its feed still lists would return as the newest if it were deleted.
    isRetained: (item) => listedIds.has(item.id) || failedSourceNames.has(item.get('source')),
  });
}

export const ingestFeeds: JobDefinition = {
  kind: 'job',
  schedule: 'every 30 minutes',
  getOptions: () => ({ timeoutSeconds: 540, memory: '512MiB' }),
  run: ingestSources,
};
