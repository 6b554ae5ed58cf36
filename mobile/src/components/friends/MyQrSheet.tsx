import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@/hooks/account/useUser';
import type { FriendListQuery } from '@/hooks/friends/useFriendList';
import { useFriendMutation } from '@/hooks/friends/useFriendMutation';
import { replaceFriendCode } from '@/services/friends/friendList';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { QrCard } from '../ui/QrCard';
import { QueryState } from '../ui/QueryState';
import { Sheet } from '../ui/Sheet';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

interface MyQrSheetProps {
  friendList: FriendListQuery;
  onClose: () => void;
}

export function MyQrSheet({ friendList, onClose }: MyQrSheetProps): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const replacement = useFriendMutation(replaceFriendCode);
  const [isConfirming, setIsConfirming] = useState(false);
  const closeConfirmation = (): void => setIsConfirming(false);

  if (isConfirming) {
    return (
      <ConfirmSheet
        title={t('friends.myQr.replaceTitle')}
        message={t('friends.myQr.replaceMessage')}
        confirmLabel={t('friends.myQr.replaceConfirm')}
        isLoading={replacement.isPending}
        onConfirm={() => replacement.mutate(undefined, { onSuccess: closeConfirmation })}
        onClose={closeConfirmation}
      />
    );
  }
  return (
    <Sheet title={t('friends.myQr.title')} onClose={onClose}>
      <Text variant="secondary" color="textMuted">
        {t('friends.myQr.message')}
      </Text>
      <QueryState
        query={friendList}
        skeleton={
          <Skeleton>
            <SkeletonBlock className="h-80 rounded-card" />
          </Skeleton>
        }
      >
        {({ code }) => (
          <QrCard
            isStacked
            invite={{ kind: 'friend', code }}
            name={displayName}
            shareMessage={t('friends.myQr.shareMessage')}
          >
            <Button
              label={t('friends.myQr.replace')}
              variant="link"
              size="small"
              onPress={() => setIsConfirming(true)}
            />
          </QrCard>
        )}
      </QueryState>
    </Sheet>
  );
}
