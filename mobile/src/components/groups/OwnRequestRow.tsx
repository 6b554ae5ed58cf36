import { leaveGroupCallable } from '@ambo/core/groups/callables';
import type { Membership } from '@ambo/core/groups/membership';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndOwnMembership } from '@/hooks/groups/useEndOwnMembership';
import { Avatar } from '../ui/Avatar';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { formatAge } from './formatTimes';

/** A pending request, which can be withdrawn, or a rejected one, which can be dismissed. */
export function OwnRequestRow({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  const withdrawal = useEndOwnMembership(leaveGroupCallable);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { groupId, groupName: name, requestedAt } = membership;
  const isPending = membership.status === 'pending';
  const status = isPending ? 'pending' : 'rejected';
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        title={name}
        subtitle={
          isPending
            ? t('groups.row.requested', { time: formatAge(t, requestedAt) })
            : t('groups.row.declined')
        }
        leading={<Avatar seed={groupId} name={name} size={44} />}
        trailing={<Icon icon={isPending ? Clock : CircleX} color="textMuted" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={t(`groups.withdraw.${status}.title`)}
          message={t(`groups.withdraw.${status}.message`, { name })}
          confirmLabel={t(`groups.withdraw.${status}.confirm`)}
          cancelLabel={t(`groups.withdraw.${status}.cancel`)}
          isDestructive={isPending}
          isLoading={withdrawal.isPending}
          onConfirm={() => withdrawal.mutate({ groupId }, { onSettled: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
