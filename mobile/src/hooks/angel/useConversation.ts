import { questionInputSchema } from '@ambo/core/angel/message';
import { useMutationState } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { buildTurns, type Turn } from '@/services/angel/buildTurns';
import { CONVERSATION_SOURCES, readConversation, syncConversation } from '@/services/angel/conversation';
import { useLocalQuery } from '../app/useLocalQuery';
import { useSession } from '../app/useSession';
import { ASK_MUTATION_KEY } from './useAskAngel';
import { useNow } from '../app/useNow';

const PAGE_SIZE = 40;

interface ConversationState {
  turns: Turn[];
  isLoaded: boolean;
  error: unknown;
  retry: () => void;
  loadOlder: () => void;
}

export function useConversation(): ConversationState {
  const session = useSession();
  const now = useNow();
  const [messageCount, setMessageCount] = useState(PAGE_SIZE);
  const [listenerError, setListenerError] = useState<unknown>(null);
  const { data, error, refetch } = useLocalQuery({
    queryKey: ['angelConversation', session.uid],
    queryFn: () => readConversation(session),
    sources: CONVERSATION_SOURCES,
  });
  const inFlightIds = useMutationState({
    filters: { mutationKey: ASK_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => questionInputSchema.parse(state.variables).id,
  });

  useEffect(() => {
    if (!listenerError) return syncConversation(session, messageCount, setListenerError);
  }, [session, messageCount, listenerError]);

  return {
    turns: data ? buildTurns(data, inFlightIds, now) : [],
    isLoaded: Boolean(data?.messages),
    error: error ?? listenerError,
    retry: () => {
      setListenerError(null);
      void refetch();
    },
    loadOlder: () => {
      if ((data?.messages?.length ?? 0) >= messageCount) setMessageCount(messageCount + PAGE_SIZE);
    },
  };
}
