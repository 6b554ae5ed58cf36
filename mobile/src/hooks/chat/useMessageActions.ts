import { removeMessageCallable } from '@ambo/core/chat/callables';
import type { Message } from '@ambo/core/chat/message';
import { type Emoji, findReaction } from '@ambo/core/chat/reactions';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { useMemo } from 'react';
import { deletionOperation } from '@/services/chat/deletionOperation';
import { messageOperation } from '@/services/chat/messageOperation';
import { reactionOperation } from '@/services/chat/reactionOperation';
import { callFunction } from '@/services/firebase/callFunction';
import { useSession } from '../app/useSession';

export interface MessageActions {
  /** Choosing the current reaction again withdraws it. */
  toggleReaction: (message: Message, emoji: Emoji) => void;
  /** An own message is deleted offline too. A leader needs a connection for another's. */
  deleteMessage: (message: Message) => void;
  retryFailedMessage: (message: Message) => void;
  discardFailedMessage: (message: Message) => void;
}

/** The result keeps its identity, so that it can be passed to memoized rows. */
export function useMessageActions(): MessageActions {
  const { uid, syncQueue, functions } = useSession();
  const { mutate: runAction } = useMutation({ mutationFn: (action: () => Promise<unknown>) => action() });

  return useMemo(
    () => ({
      toggleReaction: ({ groupId, id: messageId, reactions }, selectedEmoji) => {
        const emoji = findReaction(reactions, uid) === selectedEmoji ? null : selectedEmoji;
        void selectionAsync();
        runAction(() => syncQueue.enqueue(reactionOperation, randomUUID(), { groupId, messageId, emoji }));
      },
      deleteMessage: ({ groupId, id: messageId, senderId }) =>
        runAction(() =>
          senderId === uid
            ? syncQueue.enqueue(deletionOperation, randomUUID(), { groupId, messageId })
            : callFunction(functions, removeMessageCallable, { groupId, messageId }),
        ),
      retryFailedMessage: ({ clientId }) => runAction(() => syncQueue.retry(messageOperation, clientId)),
      discardFailedMessage: ({ clientId }) => runAction(() => syncQueue.remove(messageOperation, clientId)),
    }),
    [functions, runAction, syncQueue, uid],
  );
}
