import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { requestDeletion } from '@/services/deletion/requestDeletion';
import { showToast } from '@/services/device/toast';
import { useRuntime } from '../app/useRuntime';
import { useSession } from '../app/useSession';
import { SOLELY_LED_GROUPS_KEY } from './useSolelyLedGroups';

export function useRequestDeletion(): UseMutationResult<boolean, Error, void> {
  const { t } = useTranslation();
  const session = useSession();
  const { database, services } = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => requestDeletion(session, database, services.signInProvider),
    onSuccess: (isRequested) => {
      if (isRequested) showToast(t('deletion.requested'));
    },
    // Another leader can step down after the list has loaded.
    onError: () => void queryClient.invalidateQueries({ queryKey: SOLELY_LED_GROUPS_KEY }),
  });
}
