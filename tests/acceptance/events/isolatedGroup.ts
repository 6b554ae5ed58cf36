import { randomUUID } from 'node:crypto';
import { DEFAULT_APPEARANCE } from '@ambo/core/account/preferences';
import { NEW_LEARNER } from '@ambo/core/learn/learner';
import { getFirestore } from 'firebase-admin/firestore';
import { addCleanup } from '../../support/cleanups';
import { createServerContext } from '../../support/serverContext';

export const NOW = new Date('2027-03-01T12:00:00Z');
export const HOUR_MS = 3_600_000;

/**
 * The group `parish`, led by `leader`, in a database of its own. No deployed trigger watches it, so
 * a test alone decides which handlers run, how often and in which order. A user's token is their uid.
 */
export async function createIsolatedGroup() {
  const db = getFirestore(`test-${randomUUID()}`);
  addCleanup(() => db.terminate());
  const send = jest.fn(async () => ({ deadTokens: [], retryableTokens: [] }));

  const group = {
    db,
    send,
    getContext: (now = NOW, uid = 'leader') => ({
      ...createServerContext({ uid, now, services: { pushSender: { secrets: [], send } } }),
      db,
    }),
    /** Each send so far, as its message with the sorted `uids`. */
    listPushes: () =>
      send.mock.calls.map(([tokens, message]) => ({
        ...message,
        uids: tokens.map(({ value }) => value).sort(),
      })),
    async addMembers(uids: string[], { user = {}, membership = {} } = {}) {
      const batch = db.batch();
      for (const uid of uids) {
        batch.set(db.doc(`users/${uid}`), {
          ...createUserFields(uid),
          pushTokens: [{ platform: 'android', value: uid }],
          ...user,
        });
        batch.set(db.doc(`groups/parish/memberships/${uid}`), {
          groupId: 'parish',
          userId: uid,
          role: 'member',
          status: 'active',
          hasJoined: true,
          displayName: 'Monica',
          groupName: 'St. Anne Parish',
          requestedAt: NOW,
          decidedAt: NOW,
          ...membership,
        });
      }
      await batch.commit();
    },
    /** Runs `write`, and returns the change to the document at `path` as a trigger receives it. */
    async captureChange(path: string, write: () => Promise<unknown>, params = {}) {
      const before = await db.doc(path).get();
      await write();
      return { params, before, after: await db.doc(path).get() };
    },
  };
  await db.doc('groups/parish').set({ name: 'St. Anne Parish' });
  await group.addMembers(['leader'], { membership: { role: 'leader', displayName: 'Dominic' } });
  return group;
}

function createUserFields(authId: string) {
  return {
    ...NEW_LEARNER,
    ...DEFAULT_APPEARANCE,
    authId,
    displayName: 'Monica',
    tier: 'free',
    createdAt: NOW,
    consentedAt: NOW,
  };
}
