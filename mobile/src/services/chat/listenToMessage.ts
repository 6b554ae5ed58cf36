import { type Message, messageSchema } from '@ambo/core/chat/message';
import { doc, type Unsubscribe } from 'firebase/firestore';
import { listenToDocument } from '../firebase/listeners';
import type { Session } from '../session/session';
import { getMessageCollection } from './messageQueries';
import { reportListenerError } from './reportListenerError';

export function listenToMessage(
  session: Session,
  groupId: string,
  messageId: string,
  onChange: (message: Message | null) => void,
): Unsubscribe {
  return listenToDocument(doc(getMessageCollection(session.firestore, groupId), messageId), {
    schema: messageSchema,
    onChange,
    onError: (error) => reportListenerError(session, error),
  });
}
