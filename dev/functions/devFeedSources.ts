import type { FeedSource } from '../../functions/src/grow/feedSources';
import type { BackendAddress } from '../backendAddress';

export function createDevFeedSources(address: BackendAddress): FeedSource[] {
  return [address];
}
