import escapeHtml from 'escape-html';
import { Router } from 'express';
import { drawSampleImage } from './drawSampleImage';
import { renderFeed } from './renderFeed';
import { SAMPLE_FEEDS } from './sampleFeeds';

/** Serves the sample feeds, with the images and articles that they link to. */
export function createFeedRouter(): Router {
  const startTime = new Date();
  const router = Router();

  for (const feed of SAMPLE_FEEDS) {
    router.get(`/${feed.slug}.xml`, (request, response) => {
      response.type('xml').send(renderFeed(feed, `http://${request.host}${request.baseUrl}`, startTime));
    });
    for (const [index, title] of feed.titles.entries()) {
      router.get(`/articles/${feed.slug}/${index}`, (_request, response) => {
        response.send(
          `<!doctype html><meta name="viewport" content="width=device-width"><h1>${escapeHtml(title)}</h1><p>An invented story, for development.</p>`,
        );
      });
    }
  }
  router.get('/images/:serialNumber.svg', (request, response) => {
    response.type('svg').send(drawSampleImage(Number(request.params.serialNumber)));
  });
  return router;
}
