import type { FeedSource } from '@ambo/core/grow/feedSources';
import { type BackendAddress, getDevServerUrl } from '../backendAddress';
import { SAMPLE_FEEDS } from '../server/feeds/sampleFeeds';

export function createDevFeedSources(address: BackendAddress): FeedSource[] {
  return SAMPLE_FEEDS.map(({ name, slug }) => ({
    name,
    url: `${getDevServerUrl(address)}/feeds/${slug}.xml`,
  }));
}
