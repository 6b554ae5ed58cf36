import { removeMessageCallable } from '@ambo/core/chat/callables';
import { dismissReportCallable, listGroupReportsCallable } from '@ambo/core/reports/callables';
import type { GroupReport } from '@ambo/core/reports/report';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { callFunction } from '@/services/firebase/callFunction';
import { useSession } from '../app/useSession';

/** The open reports of a group that the user leads, newest first. */
export function useGroupReports(groupId: string): UseQueryResult<GroupReport[]> {
  const { functions } = useSession();
  return useQuery({
    queryKey: ['groupReports', groupId],
    queryFn: () => callFunction(functions, listGroupReportsCallable, { groupId }),
    // Reported text must not outlast the screen, in case the user stops being a leader.
    gcTime: 0,
  });
}

export function useResolveReport(
  groupId: string,
  { id: reportId, subjectId }: GroupReport,
): UseMutationResult<void, Error, 'dismiss' | 'deleteMessage'> {
  const { functions } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (resolution) => {
      if (resolution === 'deleteMessage') {
        await callFunction(functions, removeMessageCallable, { groupId, messageId: subjectId });
      }
      await callFunction(functions, dismissReportCallable, { groupId, reportId });
    },
    onSuccess: () =>
      queryClient.setQueryData<GroupReport[]>(['groupReports', groupId], (reports) =>
        reports?.filter(({ id }) => id !== reportId),
      ),
  });
}
