import type { NameForm } from '@ambo/core/profile/callables';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/services/device/toast';
import { renameUser } from '@/services/profile/renameUser';
import { useSession } from '../app/useSession';

export function useRenameUser(): UseMutationResult<void, Error, NameForm> {
  const { t } = useTranslation();
  const session = useSession();
  return useMutation({
    mutationFn: (form) => renameUser(session, form),
    onSuccess: () => showToast(t('profile.name.saved')),
  });
}
