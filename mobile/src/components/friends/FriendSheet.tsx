import type { Friend } from '@ambo/core/friends/friend';
import Ban from 'lucide-react-native/icons/ban';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFriendMutation } from '@/hooks/friends/useFriendMutation';
import { removeFriend } from '@/services/friends/friendList';
import { BlockUserSheet } from '../reports/BlockUserSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function FriendSheet({ friend, onClose }: { friend: Friend; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const removal = useFriendMutation(removeFriend);
  const [action, setAction] = useState<'remove' | 'block'>();
  const { userId, displayName: name, streakCount } = friend;

  if (action === 'block') return <BlockUserSheet userId={userId} displayName={name} onClose={onClose} />;
  if (action === 'remove') {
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
      <ListGroup>
        <ListRow
          icon={UserMinus}
          title={t('friends.remove.action')}
          trailing={null}
          onPress={() => setAction('remove')}
        />
        <ListRow
          isDestructive
          icon={Ban}
          title={t('reports.block.action', { name })}
          trailing={null}
          onPress={() => setAction('block')}
        />
      </ListGroup>
    </Sheet>
  );
}
