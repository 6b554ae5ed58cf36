import type { Message } from '@ambo/core/chat/message';
import {
  collection,
  type CollectionReference,
  documentId,
  endAt,
  type Firestore,
  limit,
  orderBy,
  type Query,
  query,
  type QueryConstraint,
  startAfter,
  Timestamp,
} from 'firebase/firestore';

export const PAGE_SIZE = 30;
/** The most messages that one open chat keeps between its newest message and its older pages. */
export const MAX_LIVE_RANGE_SIZE = 500;

export type MessageCursor = Pick<Message, 'id' | 'createdAt'>;

/** Restores the stored microseconds exactly, which `Timestamp.fromMillis` does not. */
export function convertToTimestamp(epochMs: number): Timestamp {
  const seconds = Math.floor(epochMs / 1000);
  return new Timestamp(seconds, Math.round((epochMs - seconds * 1000) * 1000) * 1000);
}

export function getMessageCollection(firestore: Firestore, groupId: string): CollectionReference {
  return collection(firestore, 'groups', groupId, 'messages');
}

function createQuery(firestore: Firestore, groupId: string, ...constraints: QueryConstraint[]): Query {
  const newestFirst = [orderBy('createdAt', 'desc'), orderBy(documentId(), 'desc')];
  return query(getMessageCollection(firestore, groupId), ...newestFirst, ...constraints);
}

export function createRecentPageQuery(firestore: Firestore, groupId: string): Query {
  return createQuery(firestore, groupId, limit(PAGE_SIZE));
}

/** The page before `cursor`. It is stable, because messages are never backdated or removed. */
export function createOlderPageQuery(firestore: Firestore, groupId: string, cursor: MessageCursor): Query {
  const start = startAfter(convertToTimestamp(cursor.createdAt), cursor.id);
  return createQuery(firestore, groupId, start, limit(PAGE_SIZE));
}

/** `cursor` and every later message. */
export function createLiveRangeQuery(firestore: Firestore, groupId: string, cursor: MessageCursor): Query {
  const end = endAt(convertToTimestamp(cursor.createdAt), cursor.id);
  return createQuery(firestore, groupId, end, limit(MAX_LIVE_RANGE_SIZE));
}
