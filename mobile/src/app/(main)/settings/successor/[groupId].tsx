import { setMemberRoleCallable } from '@ambo/core/groups/callables';
import type { Membership } from '@ambo/core/groups/membership';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MemberList } from '@/components/groups/MemberList';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/app/useGoBack';
import { useSession } from '@/hooks/app/useSession';
import { useHandOverGroup } from '@/hooks/deletion/useSolelyLedGroups';

export default function SuccessorScreen(): ReactNode {
  const { t } = useTranslation();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const { uid } = useSession();
  const goBack = useGoBack();
  const promotion = useHandOverGroup(setMemberRoleCallable);
  const [successor, setSuccessor] = useState<Membership | null>(null);

  return (
    <Screen>
      <Header title={t('deletion.soleLeader.chooseSuccessor')} />
      <MemberList groupId={groupId} excludedUserId={uid} onSelect={setSuccessor} />
      {successor && (
        <ConfirmSheet
          title={t('deletion.soleLeader.promoteTitle', { displayName: successor.displayName })}
          message={t('deletion.soleLeader.promoteMessage', { groupName: successor.groupName })}
          confirmLabel={t('deletion.soleLeader.promote')}
          isLoading={promotion.isPending}
          onConfirm={() =>
            promotion.mutate({ groupId, userId: successor.userId, role: 'leader' }, { onSuccess: goBack })
          }
          onClose={() => setSuccessor(null)}
        />
      )}
    </Screen>
  );
}
