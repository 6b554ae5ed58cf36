import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/hooks/app/useRuntime';
import type { PushPermission } from '@/services/push/push';

const QUERY_KEY = ['pushPermission'];

/** `undefined` until first read. It is read again on each return from the system's settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useServices();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: push.getPermission,
    networkMode: 'always',
  });
  return data;
}

/** Returns a function that shows the system's permission dialog. */
export function useRequestPushPermission(): () => void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(QUERY_KEY, permission),
  });
  return () => mutate();
}
