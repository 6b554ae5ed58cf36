import { Router } from 'express';
import type { PushMessage } from '../../functions/src/push/pushSender';

/** `POST /` delivers a message to tokens. `GET /:token` lists all that a token got, oldest first. */
export function createPushInboxRouter(): Router {
  const messagesByToken = new Map<string, PushMessage[]>();
  return Router()
    .post('/', (request, response) => {
      const { tokens, message }: { tokens: string[]; message: PushMessage } = request.body;
      for (const token of tokens)
        messagesByToken.set(token, [...(messagesByToken.get(token) ?? []), message]);
      response.sendStatus(204);
    })
    .get('/:token', (request, response) => {
      response.set('Cache-Control', 'no-store').json(messagesByToken.get(request.params.token) ?? []);
    });
}
