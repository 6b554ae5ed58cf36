export type FeedSource = object;

export const FEED_SOURCES: FeedSource[] = [];
