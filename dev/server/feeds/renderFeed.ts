import { subMinutes } from 'date-fns/subMinutes';
import { generateAtomFeed, generateRssFeed } from 'feedsmith';
import { SAMPLE_FEEDS, type SampleFeed } from './sampleFeeds';

const MINUTES_BETWEEN_ITEMS = 110;
/** Every item with this index has no image, so that the placeholder shows. */
const IMAGELESS_INDEX = 1;

interface SampleEntry {
  title: string;
  /** Unique across the sample feeds. It interleaves their dates and selects the image. */
  serialNumber: number;
  date: Date;
  imageUrl: string;
}

function renderRss({ name, slug }: SampleFeed, entries: SampleEntry[], baseUrl: string): string {
  return generateRssFeed({
    title: name,
    link: baseUrl,
    description: 'Sample news for development',
    items: entries.map(({ title, date, imageUrl }, index) => ({
      title,
      link: `${baseUrl}/articles/${slug}/${index}?utm_source=rss`,
      pubDate: date,
      enclosures: index === IMAGELESS_INDEX ? [] : [{ url: imageUrl, type: 'image/svg+xml', length: 0 }],
    })),
  });
}

function renderYouTube({ name, slug }: SampleFeed, entries: SampleEntry[], baseUrl: string): string {
  return generateAtomFeed({
    id: `yt:channel:${slug}`,
    title: { value: name },
    entries: entries.map(({ title, serialNumber, date, imageUrl }, index) => {
      const videoId = `sample${String(serialNumber).padStart(5, '0')}`;
      return {
        id: `yt:video:${videoId}`,
        yt: { videoId },
        title: { value: title },
        links: [{ href: new URL(index % 2 ? `/shorts/${videoId}` : `/watch?v=${videoId}`, baseUrl).href }],
        published: date,
        updated: date,
        media: { groups: [{ thumbnails: [{ url: imageUrl }] }] },
      };
    }),
  });
}

/** The feed's XML, with dates that count back from `now`. */
export function renderFeed(feed: SampleFeed, baseUrl: string, now: Date): string {
  const entries = feed.titles.map((title, index) => {
    const serialNumber = index * SAMPLE_FEEDS.length + SAMPLE_FEEDS.indexOf(feed);
    const date = subMinutes(now, (serialNumber + 1) * MINUTES_BETWEEN_ITEMS);
    return { title, serialNumber, date, imageUrl: `${baseUrl}/images/${serialNumber}.svg` };
  });
  return feed.format === 'rss' ? renderRss(feed, entries, baseUrl) : renderYouTube(feed, entries, baseUrl);
}
