export { ingestFeeds } from './ingestFeeds';
