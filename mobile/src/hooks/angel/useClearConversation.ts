import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { clearConversation } from '@/services/angel/conversation';
import { useSession } from '../app/useSession';

export function useClearConversation(): UseMutationResult<void, Error, void> {
  const session = useSession();
  return useMutation({ mutationFn: () => clearConversation(session) });
}
