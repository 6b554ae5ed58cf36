import type { PushToken } from '@ambo/core/push/push';
import { defineBoolean, defineSecret, defineString } from 'firebase-functions/params';
import type { PushMessage, PushResult, PushSender } from './pushSender';
import { createApnsClient } from './sendApns';
import { sendFcm } from './sendFcm';

export function createProductionPushSender(): PushSender {
  const key = defineSecret('APNS_KEY');
  const keyId = defineString('APNS_KEY_ID');
  const teamId = defineString('APNS_TEAM_ID');
  const bundleId = defineString('APNS_BUNDLE_ID');
  const isProduction = defineBoolean('APNS_PRODUCTION', { default: true });
  let apnsClient: ReturnType<typeof createApnsClient> | undefined;

  async function sendToPlatform(
    platform: PushToken['platform'],
    tokens: PushToken[],
    message: PushMessage,
  ): Promise<PushResult> {
    const values = tokens.filter((token) => token.platform === platform).map(({ value }) => value);
    if (values.length === 0) return { deadTokens: [], retryableTokens: [] };
    if (platform === 'android') {
      const { getMessaging } = await import('firebase-admin/messaging');
      return sendFcm(getMessaging(), values, message);
    }
    const token = { key: key.value(), keyId: keyId.value(), teamId: teamId.value() };
    apnsClient ??= createApnsClient({ token, production: isProduction.value() }, bundleId.value());
    return (await apnsClient).send(values, message);
  }

  return {
    secrets: [key],
    send: async (tokens, message) => {
      const results = await Promise.all([
        sendToPlatform('android', tokens, message),
        sendToPlatform('ios', tokens, message),
      ]);
      return {
        deadTokens: results.flatMap(({ deadTokens }) => deadTokens),
        retryableTokens: results.flatMap(({ retryableTokens }) => retryableTokens),
      };
    },
  };
}
