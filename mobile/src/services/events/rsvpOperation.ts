import { rsvpAnswerSchema, rsvpBaselineSchema } from '@ambo/core/events/rsvp';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { z } from 'zod/v3';
import { rethrowFirestoreError } from '../firebase/firestoreError';
import type { CacheCollection } from '../storage/cache';
import type { SyncOperation } from '../sync/syncOperation';

const ownRsvpSchema = z.object({
  groupId: z.string(),
  eventId: z.string(),
  answer: rsvpAnswerSchema,
  /** `null` for an answer that came from the server. */
  baseline: rsvpBaselineSchema.nullable(),
});
export type OwnRsvp = z.infer<typeof ownRsvpSchema>;

export function getOwnRsvpCache(groupId: string): CacheCollection<OwnRsvp> {
  return { path: `groups/${groupId}/ownRsvps`, schema: ownRsvpSchema, getId: ({ eventId }) => eventId };
}

export const rsvpOperation: SyncOperation<OwnRsvp> = {
  kind: 'rsvp',
  schema: ownRsvpSchema,
  getPartitionKey: ({ eventId }) => `rsvp/${eventId}`,
  send: async ({ firestore, uid, cache }, { payload }) => {
    const { groupId, eventId, answer } = payload;
    const reference = doc(firestore, 'groups', groupId, 'events', eventId, 'rsvps', uid);
    const rsvp = { groupId, eventId, userId: uid, answer, answeredAt: serverTimestamp() };
    await setDoc(reference, rsvp).catch(rethrowFirestoreError);
    await cache.put(getOwnRsvpCache(groupId), payload);
  },
};
