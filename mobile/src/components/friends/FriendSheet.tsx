import type { Friend } from '@ambo/core/friends/friend';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFriendMutation } from '@/hooks/friends/useFriendMutation';
import { removeFriend } from '@/services/friends/friendList';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function FriendSheet({ friend, onClose }: { friend: Friend; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const removal = useFriendMutation(removeFriend);
  const [isConfirming, setIsConfirming] = useState(false);
  const { userId, displayName: name, streakCount } = friend;

  if (isConfirming) {
    return (
      <ConfirmSheet
        isDestructive
        title={t('friends.remove.title', { name })}
        message={t('friends.remove.message')}
        confirmLabel={t('friends.remove.confirm')}
        isLoading={removal.isPending}
        onConfirm={() => removal.mutate(userId, { onSuccess: onClose })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <Text color="textMuted">{t('friends.streakDetail', { count: streakCount })}</Text>
      <Button
        label={t('friends.remove.action')}
        icon={UserMinus}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
    </Sheet>
  );
}
