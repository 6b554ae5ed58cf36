import { once } from 'node:events';
import type { Server } from 'node:http';
import express from 'express';
import { type BackendAddress, getDevServerUrl } from '../backendAddress';
import { createFeedRouter } from './feeds/feedRouter';
import { createModelRouter } from './model/modelRouter';
import { createOpenIdRouter } from './openIdRouter';
import { createPushInboxRouter } from './pushInboxRouter';

/** Serves the stand-ins for Google's sign-in, the language model, the feeds and the push channels. */
export async function startDevServer(address: BackendAddress, listenHost: string): Promise<Server> {
  const server = express()
    .use((_request, response, next) => {
      // The browser preview has another origin.
      response.set('Access-Control-Allow-Origin', '*');
      next();
    })
    .use('/openid', await createOpenIdRouter(`${getDevServerUrl(address)}/openid`))
    .use(express.json({ limit: '5mb' }))
    .use('/model', createModelRouter())
    .use('/feeds', createFeedRouter())
    .use('/push', createPushInboxRouter())
    .listen(address.ports.devServer, listenHost);
  await once(server, 'listening');
  return server;
}
