import { rsvpAnswerSchema, rsvpBaselineSchema } from '@ambo/core/events/rsvp';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { z } from 'zod/v3';
import type { CacheCollection } from '../storage/cache';
import { awaitWrite } from '../sync/awaitWrite';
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
  send: async (session, { payload }) => {
    const { firestore, uid, cache } = session;
    const { groupId, eventId, answer } = payload;
    const reference = doc(firestore, 'groups', groupId, 'events', eventId, 'rsvps', uid);
    const rsvp = { groupId, eventId, userId: uid, answer, answeredAt: serverTimestamp() };
    await awaitWrite(session, setDoc(reference, rsvp));
    await cache.put(getOwnRsvpCache(groupId), payload);
  },
};
