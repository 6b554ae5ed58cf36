import { instantSchema } from '@ambo/core/common/schemas';
import { doc, type DocumentReference, setDoc, type Unsubscribe } from 'firebase/firestore';
import { z } from 'zod/v3';
import { listenToDocument } from '../firebase/listeners';
import type { Session } from '../session/session';
import { getReadMarkerCache, type ReadMarker } from './chatCache';
import { convertToTimestamp } from './messageQueries';
import { reportListenerError } from './reportListenerError';

const readStateSchema = z.object({ lastReadAt: instantSchema });

function getReadStateReference({ firestore, uid }: Session, groupId: string): DocumentReference {
  return doc(firestore, 'users', uid, 'readStates', groupId);
}

/** A server time, so that the phone's clock has no effect on what counts as unread. */
export async function readLastReadAt({ cache }: Session, groupId: string): Promise<number> {
  const markers = await cache.list(getReadMarkerCache(groupId));
  return Math.max(0, ...markers.map(({ lastReadAt }) => lastReadAt));
}

/** Moves the read position forward on this phone. `uploadReadState` shares it with the others. */
export async function markAsRead(session: Session, groupId: string, lastReadAt: number): Promise<void> {
  if (lastReadAt <= (await readLastReadAt(session, groupId))) return;
  await session.cache.put<ReadMarker>(getReadMarkerCache(groupId), { source: 'device', lastReadAt });
}

/** Writes the read position to the server if this phone is ahead of it. */
export async function uploadReadState(session: Session, groupId: string): Promise<void> {
  const markers = getReadMarkerCache(groupId);
  const deviceMarker = await session.cache.get(markers, 'device');
  const serverMarker = await session.cache.get(markers, 'server');
  if (!deviceMarker || deviceMarker.lastReadAt <= (serverMarker?.lastReadAt ?? 0)) return;
  const readState = { userId: session.uid, groupId, lastReadAt: convertToTimestamp(deviceMarker.lastReadAt) };
  setDoc(getReadStateReference(session, groupId), readState).catch((error: unknown) =>
    reportListenerError(session, error),
  );
}

/** Caches the server's read position, and uploads one that was reached offline. */
export function syncReadState(session: Session, groupId: string, onStored: () => Promise<void>): Unsubscribe {
  return listenToDocument(getReadStateReference(session, groupId), {
    schema: readStateSchema,
    onChange: async (readState) => {
      const lastReadAt = readState?.lastReadAt ?? 0;
      await session.cache.put<ReadMarker>(getReadMarkerCache(groupId), { source: 'server', lastReadAt });
      await uploadReadState(session, groupId);
      await onStored();
    },
    onError: (error) => reportListenerError(session, error),
  });
}
