import {
  type PushRegistration,
  pushRegistrationSchema,
  type PushToken,
  pushTokenSchema,
  setPushTokenCallable,
} from '@ambo/core/push/push';
import { callFunction } from '../firebase/callFunction';
import type { Session } from '../session/session';
import type { CacheCollection } from '../storage/cache';
import type { SyncOperation } from '../sync/syncOperation';

/** The tokens of this phone that the server may hold for the signed-in user. */
export const registeredTokens: CacheCollection<PushToken> = {
  path: 'pushTokens',
  schema: pushTokenSchema,
  getId: ({ value }) => value,
};

export async function sendPushRegistration(session: Session, registration: PushRegistration): Promise<void> {
  const { token, isEnabled } = registration;
  // Stored before the call, because the server may apply a call whose answer is lost.
  if (isEnabled) await session.cache.put(registeredTokens, token);
  await callFunction(session.functions, setPushTokenCallable, registration);
  if (!isEnabled) await session.cache.remove(registeredTokens, token.value);
}

/** Queued, so that a registration outlasts an outage and cannot overtake the removal at sign-out. */
export const pushTokenOperation: SyncOperation<PushRegistration> = {
  kind: 'pushToken',
  schema: pushRegistrationSchema,
  getPartitionKey: () => 'pushToken',
  send: (session, { payload }) => sendPushRegistration(session, payload),
};
