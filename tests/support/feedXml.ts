export function createRss(items: string, channelFields = '<link>https://news.example/</link>') {
  return `<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/" xmlns:dc="http://purl.org/dc/elements/1.1/"
    xmlns:content="http://purl.org/rss/1.0/modules/content/">
    <channel><title>Test Gazette</title>${channelFields}${items}</channel></rss>`;
}

export function createRssItem({
  title = 'A headline',
  link = 'https://news.example/story',
  date = 'Mon, 02 Mar 2026 09:00:00 GMT',
  extraXml = '',
} = {}) {
  return `<item><title>${title}</title><link>${link}</link><pubDate>${date}</pubDate>${extraXml}</item>`;
}

/** `path` is the part of the video's address before its id. */
export function createYouTubeFeed(videos: { id: string; path: 'watch?v=' | 'shorts/' }[]) {
  const entries = videos.map(
    ({ id, path }) => `<entry><id>yt:video:${id}</id><yt:videoId>${id}</yt:videoId><title>A talk</title>
      <link rel="alternate" href="https://www.youtube.com/${path}${id}"/>
      <published>2026-03-02T09:00:00+00:00</published><updated>2026-03-02T11:00:00+00:00</updated>
      <media:group><media:content url="https://www.youtube.com/v/${id}" type="application/x-shockwave-flash"/>
      <media:thumbnail url="https://images.example/${id}.jpg" width="480" height="360"/></media:group></entry>`,
  );
  return `<feed xmlns="http://www.w3.org/2005/Atom" xmlns:yt="http://www.youtube.com/xml/schemas/2015"
    xmlns:media="http://search.yahoo.com/mrss/"><yt:channelId>UC1</yt:channelId><title>Videos</title>
    <author><name>Test Channel</name></author>${entries.join('')}</feed>`;
}
