import { type InvitePreview, regenerateInviteCodeCallable } from '@ambo/core/groups/callables';
import type { Membership } from '@ambo/core/groups/membership';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callFunction } from '@/services/firebase/callFunction';
import {
  fetchInviteCode,
  fetchInvitePreview,
  fetchRequestNote,
  requestToJoin,
} from '@/services/groups/invites';
import { useSession } from '../app/useSession';
import { usePushPrompt } from '../push/usePushPrompt';

// `gcTime: 0` keeps a replaced code from showing again when its screen reopens.

export function useInvitePreview(rawCode: string): UseQueryResult<InvitePreview> {
  const session = useSession();
  return useQuery({
    queryKey: ['invitePreview', rawCode],
    queryFn: () => fetchInvitePreview(session, rawCode),
    gcTime: 0,
  });
}

export function useInviteCode(groupId: string): UseQueryResult<string> {
  const session = useSession();
  return useQuery({
    queryKey: ['inviteCode', groupId],
    queryFn: () => fetchInviteCode(session, groupId),
    gcTime: 0,
  });
}

export function useRegenerateInviteCode(groupId: string): UseMutationResult<{ code: string }, Error, void> {
  const { functions } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => callFunction(functions, regenerateInviteCodeCallable, { groupId }),
    onSuccess: ({ code }) => void queryClient.setQueryData(['inviteCode', groupId], code),
    // The code may have changed although the answer was lost.
    onError: () => void queryClient.resetQueries({ queryKey: ['inviteCode', groupId] }),
  });
}

/** The mutation's variable is the note. */
export function useRequestToJoin(rawCode: string): UseMutationResult<void, Error, string> {
  const session = useSession();
  const promptForPush = usePushPrompt();
  return useMutation({
    mutationFn: (note) => requestToJoin(session, rawCode, note),
    onSuccess: () => promptForPush('joinRequest'),
  });
}

export function useRequestNote({ groupId, userId, requestedAt }: Membership): UseQueryResult<string> {
  const session = useSession();
  return useQuery({
    queryKey: ['requestNote', groupId, userId, requestedAt],
    queryFn: () => fetchRequestNote(session, groupId, userId),
    gcTime: 0,
  });
}
