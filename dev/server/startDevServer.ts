import { once } from 'node:events';
import type { Server } from 'node:http';
import express from 'express';
import type { BackendAddress } from '../backendAddress';
import { createFeedRouter } from './feeds/feedRouter';
import { createModelRouter } from './model/modelRouter';
import { createPushInboxRouter } from './pushInboxRouter';

/** Serves the stand-ins for the language model, the feeds and the push channels. */
export async function startDevServer({ ports }: BackendAddress, listenHost: string): Promise<Server> {
  const server = express()
    .use((_request, response, next) => {
      // The browser preview has another origin.
      response.set('Access-Control-Allow-Origin', '*');
      next();
    })
    .use(express.json({ limit: '5mb' }))
    .use('/model', createModelRouter())
    .use('/feeds', createFeedRouter())
    .use('/push', createPushInboxRouter())
    .listen(ports.devServer, listenHost);
  await once(server, 'listening');
  return server;
}
