import { leaveGroupCallable } from '@ambo/core/groups/callables';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentGroup } from '@/hooks/groups/useGroup';
import { useEndOwnMembership } from '@/hooks/groups/useEndOwnMembership';
import { useMembers } from '@/hooks/groups/useMembers';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface LeaveGroupSheetProps {
  /** Offered to a leader who is the group's only member. */
  onChooseDeletion: () => void;
  onClose: () => void;
}

export function LeaveGroupSheet({ onChooseDeletion, onClose }: LeaveGroupSheetProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { group, isLeader } = useCurrentGroup();
  const departure = useEndOwnMembership(leaveGroupCallable);
  // Leaders sort first, so the first page tells. The server checks again.
  const leaders = useMembers(group.id).data?.filter(({ role }) => role === 'leader');
  const hasSuccessors = group.memberCount > 1;

  function openMembers(): void {
    onClose();
    router.navigate(`/group/${group.id}/members`);
  }

  if (isLeader && leaders?.length === 1 && departure.isIdle) {
    return (
      <ConfirmSheet
        title={t('errors.last-leader')}
        message={t('groups.settings.lastLeaderMessage')}
        confirmLabel={t(hasSuccessors ? 'groups.settings.chooseLeader' : 'groups.settings.delete')}
        onConfirm={hasSuccessors ? openMembers : onChooseDeletion}
        onClose={onClose}
      />
    );
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('groups.settings.leaveTitle', { name: group.name })}
      message={t('groups.settings.leaveMessage')}
      confirmLabel={t('groups.settings.leaveConfirm')}
      isLoading={departure.isPending}
      onConfirm={() => departure.mutate({ groupId: group.id }, { onSettled: onClose })}
      onClose={onClose}
    />
  );
}
