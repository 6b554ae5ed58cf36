import { ANDROID_CHANNEL_ID } from '@ambo/core/push/push';
import type { Messaging } from 'firebase-admin/messaging';
import { warn } from 'firebase-functions/logger';
import type { PushMessage, PushResult } from './pushSender';

const MAX_TOKENS_PER_CALL = 500;
const DEAD_TOKEN_CODE = 'messaging/registration-token-not-registered';
const TRANSIENT_CODES = [
  'messaging/internal-error',
  'messaging/server-unavailable',
  'messaging/message-rate-exceeded',
  'messaging/unknown-error',
  'app/network-error',
  'app/network-timeout',
];

export async function sendFcm(
  messaging: Pick<Messaging, 'sendEachForMulticast'>,
  tokens: string[],
  { title, body, route, collapseId, timeToLiveMs }: PushMessage,
): Promise<PushResult> {
  const result: PushResult = { deadTokens: [], retryableTokens: [] };
  for (let offset = 0; offset < tokens.length; offset += MAX_TOKENS_PER_CALL) {
    const batch = tokens.slice(offset, offset + MAX_TOKENS_PER_CALL);
    const { responses } = await messaging.sendEachForMulticast({
      tokens: batch,
      notification: { title, body },
      // expo-notifications parses a notification's data from this JSON string.
      data: { body: JSON.stringify({ route }) },
      android: {
        priority: 'high',
        ttl: timeToLiveMs,
        // The tag, not the collapse key, replaces a notification that is already shown.
        notification: { channelId: ANDROID_CHANNEL_ID, tag: collapseId },
      },
    });
    for (const [index, token] of batch.entries()) {
      const code = responses[index]?.error?.code;
      if (!code) continue;
      if (code === DEAD_TOKEN_CODE) result.deadTokens.push(token);
      else if (TRANSIENT_CODES.includes(code)) result.retryableTokens.push(token);
      else warn('FCM refused a push', { code });
    }
  }
  return result;
}
