import type { Message } from '@ambo/core/chat/message';
import { useEffect, useState } from 'react';
import { listenToMessage } from '@/services/chat/listenToMessage';
import { useSession } from '../app/useSession';

/** Returns `loadedMessage`, or listens to the message on the server if the chat has not loaded it. */
export function useQuotedMessage(
  groupId: string,
  messageId: string,
  loadedMessage: Message | undefined,
): Message | null {
  const session = useSession();
  const [fetchedMessage, setFetchedMessage] = useState<Message | null>(null);
  const isLoaded = loadedMessage !== undefined;

  useEffect(() => {
    if (!isLoaded) return listenToMessage(session, groupId, messageId, setFetchedMessage);
  }, [groupId, isLoaded, messageId, session]);

  return loadedMessage ?? (fetchedMessage?.id === messageId ? fetchedMessage : null);
}
