import { createHash } from 'node:crypto';
import type { ProviderOptions } from '@parse/node-apn';
import { warn } from 'firebase-functions/logger';
import type { PushMessage, PushResult } from './pushSender';

const STATUS_UNREGISTERED = 410;
const PERMANENT_FAILURE_STATUSES = [400, 403, 404, 405, 413];

export type SendApns = (tokens: string[], message: PushMessage) => Promise<PushResult>;

interface ApnsClient {
  send: SendApns;
  close: () => Promise<void>;
}

/** Opens one connection on first use. APNs throttles a provider that reconnects for each push. */
export async function createApnsClient(options: ProviderOptions, bundleId: string): Promise<ApnsClient> {
  const { default: apn } = await import('@parse/node-apn');
  const provider = new apn.Provider(options);

  const send: SendApns = async (tokens, { title, body, route, collapseId, timeToLiveMs }) => {
    const notification = new apn.Notification({
      topic: bundleId,
      pushType: 'alert',
      alert: { title, body },
      sound: 'default',
      // APNs limits the id to 64 bytes, which is the length of this digest.
      collapseId: createHash('sha256').update(collapseId).digest('hex'),
      expiry: Math.floor((Date.now() + timeToLiveMs) / 1000),
      // expo-notifications reads a notification's data from the top-level `body` object.
      payload: { body: { route } },
    });
    const { sent, failed } = await provider.send(notification, tokens);
    const deadTokens = failed
      .filter(({ status }) => status === STATUS_UNREGISTERED)
      .map(({ device }) => device);
    const refusals = failed.filter(({ status = 0 }) => PERMANENT_FAILURE_STATUSES.includes(status));
    for (const { status, response } of refusals)
      warn('APNs refused a push', { status, reason: response?.reason });

    // A connection failure names no device, so the retryable tokens are those with no verdict.
    const settledTokens = new Set([...deadTokens, ...[...sent, ...refusals].map(({ device }) => device)]);
    return { deadTokens, retryableTokens: tokens.filter((token) => !settledTokens.has(token)) };
  };
  return { send, close: () => new Promise((resolve) => void provider.shutdown(resolve)) };
}
