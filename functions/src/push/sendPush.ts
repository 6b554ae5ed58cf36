import { type NotificationKind, type Preferences, preferencesSchema } from '@ambo/core/account/preferences';
import { containsProfanity } from '@ambo/core/chat/profanity';
import type { Membership } from '@ambo/core/groups/membership';
import { type DocumentSnapshot, FieldValue } from 'firebase-admin/firestore';
import type { GlobalOptions } from 'firebase-functions/options';
import type { Context } from '../runtime/definitions';
import type { ServerServices } from '../services';
import type { PushMessage } from './pushSender';
import { parsePushTokens } from './pushTokens';
import { PAGE_SIZE, scanQuery } from '../runtime/scanQuery';

/** Keeps a payload under the channels' 4 KB limit, whatever the script. */
const MAX_BODY_LENGTH = 240;
const DEFAULT_TIME_TO_LIVE_MS = 24 * 60 * 60 * 1000;
const MAX_TRIGGER_AGE_MS = 15 * 60 * 1000;
export const PUSH_TIMEOUT_SECONDS = 240;

export interface PushRequest extends Omit<PushMessage, 'timeToLiveMs'> {
  /** Users who switched this kind off are skipped. */
  kind: NotificationKind;
  timeToLiveMs?: number;
  /** The user who caused the push, and never receives it. */
  authorId?: string | null;
  isRecipient?: (preferences: Preferences) => boolean;
}

/** The `getOptions` of every definition that sends a push. */
export function getPushOptions({
  pushSender,
}: ServerServices): Pick<GlobalOptions, 'secrets' | 'timeoutSeconds'> {
  return { secrets: pushSender.secrets, timeoutSeconds: PUSH_TIMEOUT_SECONDS };
}

/** Whether a change made at `changedAt` is too old to announce. This ends a trigger's retries. */
export function isPushExpired({ now }: Context, changedAt: number): boolean {
  return now.getTime() - changedAt > MAX_TRIGGER_AGE_MS;
}

function acceptsPush(user: DocumentSnapshot, { kind, authorId, isRecipient }: PushRequest): boolean {
  if (!user.exists || user.id === authorId) return false;
  if (user.get('deletionRequestedAt') || user.get('suspendedAt')) return false;
  const preferences = preferencesSchema.parse(user.data());
  return !preferences.disabledNotificationKinds.includes(kind) && (isRecipient?.(preferences) ?? true);
}

/** A push quotes names too, so the filter applies here, whatever the caller has checked. */
function createMessage(request: PushRequest): PushMessage {
  const { title, route, collapseId, timeToLiveMs = DEFAULT_TIME_TO_LIVE_MS } = request;
  const characters = [...request.body];
  const body =
    characters.length > MAX_BODY_LENGTH
      ? `${characters.slice(0, MAX_BODY_LENGTH - 1).join('')}…`
      : request.body;
  return {
    title: containsProfanity(title) ? 'Ambo' : title,
    body: containsProfanity(body) ? 'Open Ambo to see what’s new.' : body,
    route,
    collapseId,
    timeToLiveMs,
  };
}

/** Resolves to the number of tokens whose send failed for a transient reason. */
async function sendBatch(
  { db, services }: Context,
  userIds: string[],
  request: PushRequest,
): Promise<number> {
  const users = await db.getAll(...userIds.map((userId) => db.doc(`users/${userId}`)));
  const recipients = users.filter((user) => acceptsPush(user, request));
  const tokens = recipients.flatMap(parsePushTokens);
  if (tokens.length === 0) return 0;

  const { deadTokens, retryableTokens } = await services.pushSender.send(tokens, createMessage(request));
  await Promise.all(
    recipients.map(async (user) => {
      const removedTokens = parsePushTokens(user).filter(({ value }) => deadTokens.includes(value));
      if (removedTokens.length > 0)
        await user.ref.update({ pushTokens: FieldValue.arrayRemove(...removedTokens) });
    }),
  );
  return retryableTokens.length;
}

/**
 * Sends to `userIds` in batches, at one read a user. After the last batch it rejects if any send
 * failed for a transient reason; the caller's retry then replaces the delivered ones by `collapseId`.
 */
export async function sendPush(context: Context, userIds: string[], request: PushRequest): Promise<void> {
  let failureCount = 0;
  for (let offset = 0; offset < userIds.length; offset += PAGE_SIZE) {
    failureCount += await sendBatch(context, userIds.slice(offset, offset + PAGE_SIZE), request);
  }
  if (failureCount > 0) throw new Error(`A push of kind ${request.kind} failed for ${failureCount} tokens`);
}

/** Sends to the group's active members, or to those with `role`, at two reads a member. */
export async function sendPushToGroup(
  context: Context,
  groupId: string,
  request: PushRequest,
  role?: Membership['role'],
): Promise<void> {
  const members = context.db.collection(`groups/${groupId}/memberships`).where('status', '==', 'active');
  const userIds: string[] = [];
  for await (const page of scanQuery((role ? members.where('role', '==', role) : members).select())) {
    userIds.push(...page.map(({ id }) => id));
  }
  await sendPush(context, userIds, request);
}
