import { useMutation } from '@tanstack/react-query';
import { useLocalQuery } from '@/hooks/app/useLocalQuery';
import { useServices } from '@/hooks/app/useRuntime';
import { useSession } from '@/hooks/app/useSession';
import {
  closePushPrompt,
  openPushPrompt,
  PUSH_PROMPT_ID,
  type PushPrompt,
  pushPrompts,
} from '@/services/push/pushPrompt';

/**
 * Returns a function that explains and asks for the notification permission, the first time that it
 * is called. `PushOverlay` shows the sheet, so the calling screen may close.
 */
export function usePushPrompt(): (reason: PushPrompt['reason']) => void {
  const session = useSession();
  const { push } = useServices();
  return (reason) => void openPushPrompt(session, push, reason).catch(session.reportError);
}

export function useOpenPushPrompt(): { reason: PushPrompt['reason'] | null; close: () => void } {
  const session = useSession();
  const { data: prompt } = useLocalQuery({
    queryKey: ['pushPrompt', session.uid],
    queryFn: () => session.cache.get(pushPrompts, PUSH_PROMPT_ID),
    sources: [pushPrompts.path],
  });
  const { mutate } = useMutation({ mutationFn: () => closePushPrompt(session) });
  return { reason: prompt && !prompt.isAnswered ? prompt.reason : null, close: () => mutate() };
}
