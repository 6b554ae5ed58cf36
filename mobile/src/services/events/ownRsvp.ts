import { getErrorCode } from '@ambo/core/common/errors';
import type { GroupEvent } from '@ambo/core/events/event';
import type { Rsvp, RsvpAnswer } from '@ambo/core/events/rsvp';
import { randomUUID } from 'expo-crypto';
import type { Session } from '../session/session';
import type { QueuedWrite } from '../sync/syncOperation';
import { listenToItem } from '../sync/cachedQuery';
import { getRsvpCollection } from './eventQueries';
import { getOwnRsvpCache, type OwnRsvp, rsvpOperation } from './rsvpOperation';

export interface RsvpState {
  /** The latest queued answer, or else the stored one. */
  rsvp: OwnRsvp | null;
  isQueued: boolean;
  isRefused: boolean;
}

async function listWrites({ syncQueue }: Session, eventId: string): Promise<QueuedWrite<OwnRsvp>[]> {
  return (await syncQueue.list(rsvpOperation)).filter(({ payload }) => payload.eventId === eventId);
}

export async function readRsvpState(session: Session, groupId: string, eventId: string): Promise<RsvpState> {
  // The queue is read first: a write that is sent meanwhile is then in at least one of the two.
  const writes = await listWrites(session, eventId);
  const queued = writes.filter(({ errorCode }) => !errorCode).at(-1)?.payload;
  const rsvp = queued ?? (await session.cache.get(getOwnRsvpCache(groupId), eventId));
  return { rsvp, isQueued: queued !== undefined, isRefused: writes.some(({ errorCode }) => errorCode) };
}

export async function enqueueRsvp(session: Session, event: GroupEvent, answer: RsvpAnswer): Promise<void> {
  const { groupId, id: eventId, rsvpCountVersion } = event;
  for (const { clientId, errorCode } of await listWrites(session, eventId)) {
    if (errorCode) await session.syncQueue.remove(rsvpOperation, clientId);
  }
  const { rsvp } = await readRsvpState(session, groupId, eventId);
  if (rsvp?.answer === answer) return;
  const baseline =
    rsvp?.baseline?.countVersion === rsvpCountVersion
      ? rsvp.baseline
      : { countVersion: rsvpCountVersion, countedAnswer: rsvp?.answer ?? null };
  await session.syncQueue.enqueue(rsvpOperation, randomUUID(), { groupId, eventId, answer, baseline });
}

/** Stores the user's answer as the server has it, which may come from another phone. */
export function syncOwnRsvp(session: Session, groupId: string, eventId: string): () => void {
  const { cache, uid, reportError } = session;
  const ownRsvps = getOwnRsvpCache(groupId);

  async function storeRsvp(rsvp: Rsvp | null): Promise<void> {
    if ((await cache.get(ownRsvps, eventId))?.answer === rsvp?.answer) return;
    if (rsvp) await cache.put(ownRsvps, { groupId, eventId, answer: rsvp.answer, baseline: null });
    else await cache.remove(ownRsvps, eventId);
  }

  return listenToItem(session, getRsvpCollection(groupId, eventId), uid, {
    onChange: (rsvp) => void storeRsvp(rsvp).catch(reportError),
    onError: (error) => {
      // A removed member's listener is refused, and the group's screens then close.
      if (getErrorCode(error) !== 'permission-denied') reportError(error);
    },
  });
}
