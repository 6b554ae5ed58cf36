import type { Scene, SceneTools } from '../scene';

/** Runs `task` while the collection is empty, then restores its documents. */
async function withEmptyCollection(
  { context: { db } }: SceneTools,
  collectionName: string,
  task: () => Promise<void>,
): Promise<void> {
  const { docs } = await db.collection(collectionName).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
  try {
    await task();
  } finally {
    await Promise.all(docs.map((document) => document.ref.set(document.data())));
  }
}

export const scenes: Scene[] = [
  {
    name: 'grow-feeds',
    login: 'learner',
    run: async ({ capture, press, waitForText, setOnline }) => {
      await press('Grow', 'tab');
      await waitForText('Why more adults');
      await capture('news');
      await press('Sample Courier', 'radio');
      await waitForText('Monks revive');
      await capture('filtered');
      await press('Shorts', 'tab');
      await waitForText('Why do we genuflect?');
      await capture('shorts');
      await press('Videos', 'tab');
      await waitForText('The Mass, explained');
      await capture('videos');
      await press(/^The Mass, explained/);
      await waitForText('More videos');
      await capture('player');
      await waitForText('The player didn’t load.');
      await capture('player-failed');
      await setOnline(false);
      await capture('player-offline');
      await press('Back');
      await capture('offline-notice');
    },
  },
  {
    name: 'grow-states',
    login: 'learner',
    run: async (tools) => {
      const { capture, press, waitForText, setOnline, openRoute, page } = tools;
      await withEmptyCollection(tools, 'newsItems', async () => {
        await press('Grow', 'tab');
        await waitForText('Pull to retry');
        await capture('news-error');
      });
      await withEmptyCollection(tools, 'videoItems', async () => {
        await press('Videos', 'tab');
        await waitForText('No videos yet');
        await capture('videos-empty');
      });
      await openRoute('/video/missing');
      await waitForText('This video is gone');
      await capture('video-missing');
      await page.route('**/Listen/channel*', () => {});
      await press('Go to Grow');
      await capture('loading');
      await setOnline(false);
      await waitForText("You're offline");
      await capture('offline');
    },
  },
];
