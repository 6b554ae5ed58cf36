export { FEED_SOURCES, type FeedSource } from '@ambo/core/grow/feedSources';
