import type { Group } from '@ambo/core/groups/group';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInviteCode, useRegenerateInviteCode } from '@/hooks/groups/useInvites';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { QrCard } from '../ui/QrCard';
import { SectionState } from './SectionState';

export function GroupInviteCard({ group: { id: groupId, name } }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const codeQuery = useInviteCode(groupId);
  const regeneration = useRegenerateInviteCode(groupId);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  return (
    <>
      {codeQuery.isSuccess ? (
        <QrCard
          invite={{ kind: 'join', code: codeQuery.data }}
          name={name}
          shareMessage={t('groups.invite.shareMessage', { name })}
        >
          <Button
            label={t('groups.invite.newCode')}
            variant="link"
            size="small"
            onPress={() => setIsConfirming(true)}
          />
        </QrCard>
      ) : (
        <SectionState query={codeQuery} offlineMessage={t('groups.invite.offline')} />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('groups.invite.newCodeTitle')}
          message={t('groups.invite.newCodeMessage')}
          confirmLabel={t('groups.invite.newCodeConfirm')}
          isLoading={regeneration.isPending}
          onConfirm={() => regeneration.mutate(undefined, { onSettled: closeSheet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
