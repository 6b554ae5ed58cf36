import type { PushToken } from '@ambo/core/push/push';
import { randomUUID } from 'expo-crypto';
import type { Session } from '../session/session';
import { pushTokenOperation, registeredTokens, sendPushRegistration } from './pushTokenOperation';

/** Makes `token` this phone's only token on the server, or leaves it none for `null`. */
export async function syncPushToken({ cache, syncQueue }: Session, token: PushToken | null): Promise<void> {
  const staleTokens = (await cache.list(registeredTokens)).filter(({ value }) => value !== token?.value);
  for (const staleToken of staleTokens) {
    await syncQueue.enqueue(pushTokenOperation, randomUUID(), { token: staleToken, isEnabled: false });
  }
  if (token) await syncQueue.enqueue(pushTokenOperation, randomUUID(), { token, isEnabled: true });
}

/** Resolves once the server holds no token of this phone. The queue must be flushed first. */
export async function removePushTokens(session: Session): Promise<void> {
  for (const token of await session.cache.list(registeredTokens)) {
    await sendPushRegistration(session, { token, isEnabled: false });
  }
}
