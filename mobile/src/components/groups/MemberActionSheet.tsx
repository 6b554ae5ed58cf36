import { removeMemberCallable, setMemberRoleCallable } from '@ambo/core/groups/callables';
import type { Membership } from '@ambo/core/groups/membership';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroupCallable } from '@/hooks/groups/useGroupCallable';
import { showToast } from '@/services/device/toast';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** `stepDown` is `demote` applied to oneself. */
export type MemberAction = 'promote' | 'demote' | 'stepDown' | 'remove';

interface MemberActionSheetProps {
  action: MemberAction;
  member: Membership;
  /** Runs before `onClose` once the server has applied the action. */
  onSuccess?: () => void;
  onClose: () => void;
}

/** Asks a leader to confirm an action on a member, then applies it. */
export function MemberActionSheet({ action, member, onSuccess, onClose }: MemberActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const setRole = useGroupCallable(setMemberRoleCallable);
  const removeMember = useGroupCallable(removeMemberCallable);
  const { groupId, userId, displayName: name } = member;

  function applyAction(): void {
    const callbacks = {
      onSuccess: () => {
        showToast(t(`groups.memberActions.${action}.done`, { name }));
        onSuccess?.();
      },
      onSettled: onClose,
    };
    if (action === 'remove') removeMember.mutate({ groupId, userId }, callbacks);
    else setRole.mutate({ groupId, userId, role: action === 'promote' ? 'leader' : 'member' }, callbacks);
  }

  return (
    <ConfirmSheet
      title={t(`groups.memberActions.${action}.title`, { name })}
      message={t(`groups.memberActions.${action}.message`)}
      confirmLabel={t(`groups.memberActions.${action}.label`)}
      isDestructive={action === 'remove'}
      isLoading={setRole.isPending || removeMember.isPending}
      onConfirm={applyAction}
      onClose={onClose}
    />
  );
}
