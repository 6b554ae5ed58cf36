import { messageSchema } from '@ambo/core/chat/message';
import { type DocumentSnapshot, onSnapshot, type QuerySnapshot, type Unsubscribe } from 'firebase/firestore';
import { parseDocument } from '../firebase/listeners';
import type { Session } from '../session/session';
import { getRecentPageCache, type MessagePage, SINGLETON_ID } from './chatCache';
import { createRecentPageQuery, PAGE_SIZE } from './messageQueries';
import { reportListenerError } from './reportListenerError';

/** An own new message has no server time until the listener confirms it. */
function isUnconfirmed(document: DocumentSnapshot): boolean {
  return document.metadata.hasPendingWrites && document.get('createdAt') === null;
}

function hasConfirmedChanges(snapshot: QuerySnapshot): boolean {
  return snapshot.docChanges().some(({ type, doc }) => type !== 'removed' && !isUnconfirmed(doc));
}

async function storePage({ cache }: Session, groupId: string, snapshot: QuerySnapshot): Promise<MessagePage> {
  const unconfirmedIds = snapshot.docs.filter(isUnconfirmed).map(({ id }) => id);
  const collection = getRecentPageCache(groupId);
  const previousPage = unconfirmedIds.length > 0 ? await cache.get(collection, SINGLETON_ID) : null;
  const page = {
    messages: snapshot.docs
      .filter(({ id }) => !unconfirmedIds.includes(id))
      .map((document) => parseDocument(messageSchema, document)),
    acknowledgedMessages:
      previousPage?.acknowledgedMessages.filter(({ id }) => unconfirmedIds.includes(id)) ?? [],
    hasOlderMessages: snapshot.size === PAGE_SIZE,
  };
  await cache.put(collection, page);
  return page;
}

/** Keeps the cached page equal to the server's newest messages. `onStored` runs after each write. */
export function syncRecentPage(
  session: Session,
  groupId: string,
  onStored: (page: MessagePage) => Promise<void>,
): Unsubscribe {
  const handleError = (error: unknown): void => reportListenerError(session, error);
  let isCacheCurrent = false;
  let previousWrite: Promise<unknown> = Promise.resolve();

  function handleSnapshot(snapshot: QuerySnapshot): void {
    const canSkip = snapshot.metadata.fromCache || (isCacheCurrent && !hasConfirmedChanges(snapshot));
    isCacheCurrent = !snapshot.metadata.fromCache;
    if (canSkip) return;
    const write = previousWrite.then(() => storePage(session, groupId, snapshot));
    previousWrite = Promise.allSettled([write]);
    write.then(onStored).catch(handleError);
  }

  const query = createRecentPageQuery(session.firestore, groupId);
  return onSnapshot(query, { includeMetadataChanges: true }, handleSnapshot, handleError);
}
