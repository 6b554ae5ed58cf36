import type { OnboardingForm } from '@ambo/core/account/callables';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createProfile } from '@/services/account/createProfile';
import { useAppState } from '../app/useRuntime';
import { useSession } from '../app/useSession';

export function useCreateProfile(): UseMutationResult<void, Error, OnboardingForm> {
  const session = useSession();
  const appearance = useAppState((state) => state.appearance);
  return useMutation({ mutationFn: (form) => createProfile(session, { ...form, ...appearance }) });
}
