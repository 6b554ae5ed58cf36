import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';
import { runJob } from '../../../dev/backendAddress';
import { ingestFeeds } from '../../../functions/src/grow';
import { addCleanup } from '../../support/cleanups';
import { backendAddress, readCollection } from '../../support/database';
import { createRss, createRssItem, createYouTubeFeed } from '../../support/feedXml';

jest.spyOn(logger, 'info').mockImplementation();
jest.spyOn(logger, 'warn').mockImplementation();

const FIRST_RUN = '2026-03-02T12:00:00Z';
const NEXT_DAY = '2026-03-03T12:00:00Z';
const AFTER_RETENTION = '2026-04-03T12:00:00Z';
const GOOD_FEED = createRss(createRssItem({ title: 'Good', link: '/good' }));

const sendNotFound = (response) => response.status(404).send('<html><h1>Not found</h1></html>');

/** A loopback feed server, and a project of its own, because the job prunes whole collections. */
async function createIngest() {
  const adminApp = initializeApp({ projectId: `demo-${randomUUID()}` }, randomUUID());
  addCleanup(() => deleteApp(adminApp));
  const db = getFirestore(adminApp);
  let feeds = {};
  const server = express()
    .get('/:name', ({ params }, response) => {
      const feed = feeds[params.name];
      return typeof feed === 'function' ? feed(response) : response.type('xml').send(feed);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  addCleanup(() => server.close().closeAllConnections());
  logger.warn.mockClear();

  const readDocuments = async (name = 'newsItems') =>
    (await db.collection(name).orderBy('publishedAt', 'desc').get()).docs;
  return {
    /** `feedsBySource` holds each source's XML, or a function that writes its response. */
    async run(feedsBySource, now = FIRST_RUN) {
      feeds = feedsBySource;
      const feedSources = Object.keys(feeds).map((name) => ({
        name,
        url: `http://127.0.0.1:${server.address().port}/${name}`,
      }));
      await ingestFeeds.run({ db, now: new Date(now), services: { feedSources } });
    },
    readDocuments,
    readTitles: async () => (await readDocuments()).map((document) => document.get('title')),
  };
}

test.each([
  ['a 404 with an HTML body', sendNotFound, 'status 404'],
  ['a 200 with an HTML body', '<html><h1>Blocked</h1></html>', 'Unrecognized feed format'],
  ['a body that hangs', (response) => response.write('<rss>'), 'timeout'],
  ['an oversized body', createRss(createRssItem()) + ' '.repeat(5 * 1024 * 1024), 'over 5242880 bytes'],
])('%s stops no other source and deletes nothing', async (_name, failingFeed, reason) => {
  const ingest = await createIngest();
  await ingest.run({ failing: createRss(createRssItem({ title: 'Earlier' })) });

  await ingest.run({ failing: failingFeed, good: GOOD_FEED });

  expect((await ingest.readTitles()).sort()).toEqual(['Earlier', 'Good']);
  expect(logger.warn.mock.calls).toEqual([
    ['Feed failed', { source: 'failing', reason: expect.stringContaining(reason) }],
  ]);
});

test.each([
  ['its XML declaration', '<?xml version="1.0" encoding="ISO-8859-1"?>', 'text/xml'],
  ['its Content-Type header', '', 'text/xml; charset=ISO-8859-1'],
])('decodes a feed that declares ISO-8859-1 in %s', async (_name, declaration, contentType) => {
  const ingest = await createIngest();
  const bytes = Buffer.from(declaration + createRss(createRssItem({ title: 'Thérèse à Noël' })), 'latin1');

  await ingest.run({
    latin: (response) => response.writeHead(200, { 'content-type': contentType }).end(bytes),
  });

  expect(await ingest.readTitles()).toEqual(['Thérèse à Noël']);
});

test('keeps both stories when two sources use the same GUID', async () => {
  const ingest = await createIngest();
  const extraXml = '<guid isPermaLink="false">1</guid>';

  await ingest.run({
    first: createRss(createRssItem({ link: 'https://first.example/1', extraXml })),
    second: createRss(createRssItem({ link: 'https://second.example/1', extraXml })),
  });

  expect(await ingest.readDocuments()).toHaveLength(2);
});

test('stores one story that appears under different tracking parameters', async () => {
  const ingest = await createIngest();
  await ingest.run({ news: createRss(createRssItem({ link: '/story?utm_campaign=monday' })) });

  await ingest.run({ news: createRss(createRssItem({ link: 'http://www.news.example/story/?fbclid=1' })) });

  expect(await ingest.readDocuments()).toHaveLength(1);
});

test('a second run writes nothing, for undated, future and shared items too', async () => {
  const ingest = await createIngest();
  const feeds = {
    news: createRss(
      createRssItem() +
        createRssItem({ link: '/undated', date: '' }) +
        createRssItem({ link: '/future', date: '2030-01-01' }),
    ),
    mirror: createRss(createRssItem()),
    channel: createYouTubeFeed([{ id: 'shortVideo1', path: 'shorts/' }]),
  };
  await ingest.run(feeds);
  logger.info.mockClear();

  await ingest.run(feeds, NEXT_DAY);

  expect(logger.info.mock.calls.map(([, { writeCount }]) => writeCount)).toEqual([0, 0, 0]);
  const documents = [...(await ingest.readDocuments()), ...(await ingest.readDocuments('videoItems'))];
  expect(documents.filter(({ createTime, updateTime }) => createTime.isEqual(updateTime))).toHaveLength(4);
});

test('updates a corrected headline', async () => {
  const ingest = await createIngest();
  await ingest.run({ news: createRss(createRssItem({ title: 'Lnet' })) });

  await ingest.run({ news: createRss(createRssItem({ title: 'Lent' })) });

  expect(await ingest.readTitles()).toEqual(['Lent']);
});

test.each(['', '2030-01-01', '2026-03-03T11:00:00Z'])(
  'a story dated "%s" sinks below a later one',
  async (date) => {
    const ingest = await createIngest();
    const firstItem = createRssItem({ title: 'First', date });
    await ingest.run({ news: createRss(firstItem) });

    const laterItem = createRssItem({ title: 'Later', link: '/later', date: '2026-03-02T13:00:00Z' });
    await ingest.run({ news: createRss(firstItem + laterItem) }, NEXT_DAY);

    expect(await ingest.readTitles()).toEqual(['Later', 'First']);
  },
);

test('prunes news and videos after 30 days, although their feeds still list them', async () => {
  const ingest = await createIngest();
  const feeds = { news: GOOD_FEED, channel: createYouTubeFeed([{ id: 'longVideo01', path: 'watch?v=' }]) };
  await ingest.run(feeds);
  expect(await ingest.readDocuments('videoItems')).toHaveLength(1);

  await ingest.run(feeds, AFTER_RETENTION);

  expect(await ingest.readDocuments()).toEqual([]);
  expect(await ingest.readDocuments('videoItems')).toEqual([]);
});

test('an old undated story does not return as new while its feed lists it', async () => {
  const ingest = await createIngest();
  const feeds = { news: createRss(createRssItem({ date: '' })) };

  for (const now of [FIRST_RUN, AFTER_RETENTION, AFTER_RETENTION]) await ingest.run(feeds, now);

  const [story] = await ingest.readDocuments();
  expect(story.get('publishedAt').toDate()).toEqual(new Date('2026-03-02T12:00:00Z'));
});

test('does not prune the news of a source that is failing', async () => {
  const ingest = await createIngest();
  await ingest.run({ news: GOOD_FEED });

  await ingest.run({ news: sendNotFound }, AFTER_RETENTION);

  expect(await ingest.readTitles()).toEqual(['Good']);
});

test('the bundled job ingests the sample feeds', async () => {
  await runJob(backendAddress, 'ingestFeeds', new Date());

  const news = await readCollection('newsItems');
  const videos = await readCollection('videoItems');
  expect(news.filter(({ source }) => source === 'Sample Herald')).toHaveLength(9);
  expect(videos.filter(({ source, isShort }) => source === 'Sample Studio' && isShort)).toHaveLength(4);
});
