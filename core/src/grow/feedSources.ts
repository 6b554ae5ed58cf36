export interface FeedSource {
  /** Shown to users, and stored as each item's `source`. */
  name: string;
  url: string;
}

function getChannelFeedUrl(channelId: string): string {
  return `https://www.youtube.com/feeds/videos.xml?channel_id=${channelId}`;
}

/** The entries of a YouTube feed become videos, and those of any other feed become news. */
export const FEED_SOURCES: FeedSource[] = [
  { name: 'Vatican News', url: 'https://www.vaticannews.va/en.rss.xml' },
  { name: 'EWTN News', url: 'https://www.ewtnnews.com/rss' },
  { name: 'National Catholic Register', url: 'https://www.ncregister.com/feeds/general-news.xml' },
  { name: 'OSV News', url: 'https://www.osvnews.com/feed/' },
  { name: 'Aleteia', url: 'https://aleteia.org/feed/' },
  { name: 'USCCB', url: 'https://www.usccb.org/news.rss' },
  { name: 'Ascension Presents', url: getChannelFeedUrl('UCVdGX3N-WIJ5nUvklBTNhAw') },
  { name: 'Bishop Robert Barron', url: getChannelFeedUrl('UCcMjLgeWNwqL2LBGS-iPb1A') },
  { name: 'EWTN', url: getChannelFeedUrl('UCijDos-LUTh9RQvSCMQqN6Q') },
  { name: 'Catholic Answers', url: getChannelFeedUrl('UCvwbLBTkuIwqNm9kHUqWRnw') },
];
