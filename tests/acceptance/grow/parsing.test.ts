import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseFeedFile } from '../../../functions/src/grow/parsing/parseFeedFile';
import { addCleanup } from '../../support/cleanups';
import { createRss, createRssItem, createYouTubeFeed } from '../../support/feedXml';

const now = new Date('2026-06-01T12:00:00Z');

const parseXml = (xml, url = undefined) => parseFeedFile({ bytes: Buffer.from(xml), url }, { now });
const parseItem = (fields) => parseXml(createRss(createRssItem(fields))).items[0];

describe('headlines', () => {
  test.each([
    ['escaped markup', '&lt;b&gt;Lent&lt;/b&gt; begins', 'Lent begins'],
    ['markup in CDATA', '<![CDATA[ <em>Laudato Si’</em><br>at ten ]]>', 'Laudato Si’ at ten'],
    ['unescaped markup', 'The <i>Angelus</i> bell', 'The Angelus bell'],
    ['a script', '<![CDATA[Vigil<script>alert(1)</script>]]>', 'Vigil'],
    ['entities', 'Caf&eacute; &amp; Mary&#8217;s', 'Café & Mary’s'],
    ['entities escaped twice', 'Q&amp;amp;A: Mary&amp;#8217;s', 'Q&A: Mary’s'],
    ['entities escaped twice in CDATA', '<![CDATA[Mary&amp;#8217;s]]>', 'Mary’s'],
    ['angle brackets as text', '3 &lt; 4 and &lt;&lt;Ave&gt;&gt;', '3 < 4 and <<Ave>>'],
    ['an ampersand before an entity name', 'Cut&amp;copy', 'Cut&copy'],
    ['line breaks', '\n  Two\n\tlines&nbsp; ', 'Two lines'],
  ])('are plain text with %s', (_name, title, expected) => {
    expect(parseItem({ title }).title).toBe(expected);
  });

  test('come from the description of an untitled item', () => {
    expect(parseItem({ title: '', extraXml: '<description>A notice</description>' }).title).toBe('A notice');
  });

  test('are cut after 300 characters', () => {
    expect(parseItem({ title: '🕯'.repeat(301) }).title).toBe(`${'🕯'.repeat(300)}…`);
  });
});

describe('dates', () => {
  test.each([
    ['Mon, 02 Mar 2026 10:00:00 +0100', '2026-03-02T09:00:00Z'],
    ['Mon, 2 Mar 26 04:00 EST', '2026-03-02T09:00:00Z'],
    ['Mon, 02 Mar 2026 10:00:00 CET', '2026-03-02T09:00:00Z'],
    ['Mon, 02 Mar 2026 09:00:00', '2026-03-02T09:00:00Z'],
    ['mar, 06 gen 2026 10:00:00 +0100', '2026-01-06T09:00:00Z'],
    ['Monday, March 2nd, 2026 - 9:00 pm', '2026-03-02T21:00:00Z'],
    ['2026-03-02T10:00:00.5+01:00', '2026-03-02T09:00:00.500Z'],
    ['2026-03-02 09:00:00', '2026-03-02T09:00:00Z'],
    ['2026-03-02', '2026-03-02T00:00:00Z'],
  ])('reads %s', (date, expected) => {
    expect(new Date(parseItem({ date }).publishedAt)).toEqual(new Date(expected));
  });

  test.each(['', 'Issue 12', '01/02/2026', 'Fri, 01 Jan 2100 00:00:00 GMT'])(
    'replaces "%s" with the current time and warns',
    (date) => {
      const { items, warnings } = parseXml(createRss(createRssItem({ date })));
      expect(new Date(items[0].publishedAt)).toEqual(new Date('2026-06-01T12:00:00Z'));
      expect(warnings).toEqual([`Entry 1: date "${date}" is missing, unreadable or in the future`]);
    },
  );
});

describe('images', () => {
  const describeWith = (html) => `<description><![CDATA[${html}]]></description>`;

  test.each([
    ['a media thumbnail', '<media:thumbnail url="https://news.example/a.jpg"/>'],
    [
      'the widest media content',
      '<media:content url="/b.jpg" width="140"/><media:content url="/a.jpg" width="460"/>',
    ],
    [
      'the thumbnail of a video',
      '<media:content url="/b.mp4" medium="video"><media:thumbnail url="/a.jpg"/></media:content>',
    ],
    [
      'an image enclosure',
      '<enclosure url="/b.mp3" type="audio/mpeg"/><enclosure url="/a.jpg" type="image/jpeg"/>',
    ],
    ['the content', '<content:encoded><![CDATA[<img src="//news.example/a.jpg">]]></content:encoded>'],
    ['a lazily loaded image', describeWith('<img src="data:image/gif;base64,R0" data-src="/a.jpg">')],
    [
      'the image after a tracking pixel',
      describeWith('<img src="/t" width="1" height="1"><img src="/a.jpg">'),
    ],
    ['the image after an emoji', describeWith('<img src="/emoji/72x72/1f64f.png"><img src="/a.jpg">')],
  ])('finds %s', (_name, extraXml) => {
    expect(parseItem({ extraXml }).imageUrl).toBe('https://news.example/a.jpg');
  });

  test('ignores an image that is not http or https', () => {
    expect(parseItem({ extraXml: describeWith('<img src="javascript:alert(1)">') }).imageUrl).toBeNull();
  });
});

describe('links', () => {
  test.each(['javascript:alert(1)', ' JavaScript:alert(1)', 'data:text/html,x', 'ftp://news.example/a', ''])(
    'skips only the item whose link is "%s"',
    (link) => {
      const { items } = parseXml(createRss(createRssItem({ link }) + createRssItem({ title: 'Kept' })));
      expect(items.map(({ title }) => title)).toEqual(['Kept']);
    },
  );

  test('resolves a relative link against the site', () => {
    expect(parseItem({ link: '/2026/lent' }).url).toBe('https://news.example/2026/lent');
  });

  test('resolves a relative link against the feed when the feed names no site', () => {
    const { items } = parseXml(createRss(createRssItem({ link: 'lent' }), ''), 'https://feed.example/en/rss');
    expect(items[0].url).toBe('https://feed.example/en/lent');
  });

  test('takes a permalink GUID when there is no link', () => {
    const extraXml = '<guid>https://news.example/guid</guid>';
    expect(parseItem({ link: '', extraXml }).url).toBe('https://news.example/guid');
  });

  test('removes tracking parameters and keeps the others as they are', () => {
    const link = 'https://news.example/?q=a%20b&amp;utm_source=rss&amp;p=7&amp;fbclid=x#xtor=RSS-1';
    expect(parseItem({ link }).url).toBe('https://news.example/?q=a%20b&p=7');
  });

  test('keeps stories apart that differ only in a parameter', () => {
    const xml = createRss(createRssItem({ link: '/?p=1' }) + createRssItem({ link: '/?p=2' }));
    expect(parseXml(xml).items).toHaveLength(2);
  });
});

describe('formats', () => {
  test('reads Atom, with xml:base', () => {
    const { items } = parseXml(`<feed xmlns="http://www.w3.org/2005/Atom" xml:base="https://atom.example/en/">
      <title>Test Atom</title><entry><title type="html">&lt;b&gt;Advent&lt;/b&gt;</title>
      <link rel="enclosure" type="image/png" href="/a.png"/><link href="advent"/>
      <updated>2026-03-02T09:00:00Z</updated></entry></feed>`);
    expect(items).toMatchObject([
      { title: 'Advent', url: 'https://atom.example/en/advent', imageUrl: 'https://atom.example/a.png' },
    ]);
  });

  test('resolves an image against the xml:base of Atom content', () => {
    const { items } = parseXml(`<feed xmlns="http://www.w3.org/2005/Atom"><entry><title>Advent</title>
      <link href="https://atom.example/advent"/>
      <content type="html" xml:base="/media/">&lt;img src="a.png"&gt;</content></entry></feed>`);
    expect(items[0].imageUrl).toBe('https://atom.example/media/a.png');
  });

  test('reads RDF', () => {
    const { items } = parseXml(`<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
      xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
      <channel><title>Test RDF</title></channel><item><title>Advent</title>
      <link>https://rdf.example/advent</link><dc:date>2026-03-02T09:00:00Z</dc:date></item></rdf:RDF>`);
    expect(items).toMatchObject([{ source: 'Test RDF', title: 'Advent', publishedAt: 1772442000000 }]);
  });

  test('reads a YouTube feed as videos and Shorts', () => {
    const xml = createYouTubeFeed([
      { id: '-longVideo1', path: 'watch?v=' },
      { id: 'shortVideo1', path: 'shorts/' },
    ]);
    expect(parseXml(xml).items).toEqual([
      {
        id: 'yt--longVideo1',
        source: 'Test Channel',
        title: 'A talk',
        embedUrl: 'https://www.youtube-nocookie.com/embed/-longVideo1',
        thumbnailUrl: 'https://images.example/-longVideo1.jpg',
        isShort: false,
        publishedAt: 1772442000000,
      },
      expect.objectContaining({ id: 'yt-shortVideo1', isShort: true }),
    ]);
  });

  test('skips a video whose id could alter the player address', () => {
    expect(parseXml(createYouTubeFeed([{ id: '../../other', path: 'shorts/' }])).items).toEqual([]);
  });
});

describe('feed:parse', () => {
  function createArguments(contents) {
    const directory = mkdtempSync(join(tmpdir(), 'feed-'));
    addCleanup(() => rmSync(directory, { recursive: true }));
    writeFileSync(join(directory, 'feed.xml'), contents);
    return ['run', '-s', 'feed:parse', '--', join(directory, 'feed.xml')];
  }

  test('prints the items as a JSON array', () => {
    const output = execFileSync('npm', createArguments(createRss(createRssItem())), { encoding: 'utf8' });
    expect(JSON.parse(output)).toEqual([
      {
        id: expect.stringMatching(/^[0-9a-f]{32}$/),
        source: 'Test Gazette',
        title: 'A headline',
        url: 'https://news.example/story',
        publishedAt: '2026-03-02T09:00:00.000Z',
        imageUrl: null,
      },
    ]);
  });

  test('fails with a message for a file that is not a feed', () => {
    expect(spawnSync('npm', createArguments('<html></html>'), { encoding: 'utf8' })).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('feed:parse: Unrecognized feed format'),
    });
  });
});
