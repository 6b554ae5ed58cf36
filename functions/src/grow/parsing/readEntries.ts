import { type AtomFeed, type MediaNs, parseFeed, type RssFeed } from 'feedsmith';
import { resolveWebUrl } from './urls';

/** The fields that RSS, RDF and Atom entries have in common, not yet validated. */
export interface FeedEntry {
  title?: string;
  link?: string;
  /** In order of preference. */
  dates: (string | undefined)[];
  description?: string;
  content?: string;
  media?: MediaNs.ItemOrFeed;
  enclosures?: { url?: string; type?: string }[];
  youTubeId?: string;
  xmlBase?: string;
  /** The `xml:base` of the content element. */
  contentBase?: string;
}

interface FeedContents {
  title?: string;
  /** The addresses that relative links resolve against. A later one takes precedence. */
  baseReferences: (string | undefined)[];
  entries: FeedEntry[];
}

function findLink(links: AtomFeed.Link<string>[] = [], relation = 'alternate'): string | undefined {
  const matches = links.filter(({ rel = 'alternate' }) => rel === relation);
  return (matches.find(({ type }) => type === 'text/html') ?? matches[0])?.href;
}

function readRssItem(item: RssFeed.Item<string>): FeedEntry {
  const permalink = item.guid?.isPermaLink === false ? undefined : resolveWebUrl(item.guid?.value);
  return {
    title: item.title ?? item.dc?.titles?.[0],
    link: item.feedburner?.origLink ?? item.link ?? findLink(item.atom?.links) ?? permalink,
    dates: [item.pubDate, item.dc?.dates?.[0], item.atom?.published, item.atom?.updated],
    description: item.description,
    content: item.content?.encoded,
    media: item.media,
    enclosures: item.enclosures,
    xmlBase: item.xml?.base,
  };
}

function readAtomEntry(entry: AtomFeed.Entry<string>): FeedEntry {
  const enclosureLinks = entry.links?.filter(({ rel }) => rel === 'enclosure');
  return {
    title: entry.title?.value,
    link: entry.feedburner?.origLink ?? findLink(entry.links) ?? resolveWebUrl(entry.id),
    dates: [entry.published, entry.updated, entry.dc?.dates?.[0]],
    description: entry.summary?.value,
    content: entry.content?.value,
    media: entry.media,
    enclosures: enclosureLinks?.map(({ href, type }) => ({ url: href, type })),
    youTubeId: entry.yt?.videoId,
    xmlBase: entry.xml?.base,
    contentBase: entry.content?.xml?.base,
  };
}

/** Throws unless `xml` is an RSS, RDF or Atom feed. */
export function readEntries(xml: string): FeedContents {
  const { format, feed } = parseFeed(xml);
  if (format === 'json') throw new Error('Expected an RSS, RDF or Atom feed, received a JSON Feed');
  if (format === 'atom') {
    return {
      // The title of a YouTube playlist is "Videos"; its author is the channel.
      title: feed.yt ? feed.authors?.[0]?.name : feed.title?.value,
      baseReferences: [findLink(feed.links), findLink(feed.links, 'self'), feed.xml?.base],
      entries: (feed.entries ?? []).map(readAtomEntry),
    };
  }
  return {
    title: feed.title,
    baseReferences: [findLink(feed.atom?.links, 'self'), feed.link, feed.xml?.base],
    entries: (feed.items ?? []).map(readRssItem),
  };
}
