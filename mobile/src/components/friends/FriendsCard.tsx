import type { Friend } from '@ambo/core/friends/friend';
import { useRouter } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsLayoutCramped } from '@/hooks/app/useIsLayoutCramped';
import type { FriendListQuery } from '@/hooks/friends/useFriendList';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { SkeletonBlock } from '../ui/Skeleton';
import { FriendItem } from './FriendItem';
import { FriendSheet } from './FriendSheet';

const SHOWN_FRIEND_COUNT = 3;

function FriendsPlaceholder({ friendList }: { friendList: FriendListQuery }): ReactNode {
  const { t } = useTranslation();
  if (friendList.isPaused) return <Notice icon={WifiOff} message={t('friends.offline')} />;
  if (friendList.error) {
    return (
      <Notice icon={CircleAlert} message={t('friends.loadFailed')}>
        <Button
          label={t('common.tryAgain')}
          variant="secondary"
          size="small"
          onPress={() => void friendList.refetch()}
        />
      </Notice>
    );
  }
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} className="flex-row">
      {Array.from({ length: SHOWN_FRIEND_COUNT }, (_, index) => (
        <View key={index} className="flex-1 items-center gap-2.5 py-3.5">
          <SkeletonBlock className="size-11 rounded-full" />
          <SkeletonBlock className="h-3 w-16 rounded-full" />
          <SkeletonBlock className="h-3 w-8 rounded-full" />
        </View>
      ))}
    </Card>
  );
}

/** The friends with the longest streaks, and a link to the rest. */
export function FriendsCard({ friendList }: { friendList: FriendListQuery }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isCramped = useIsLayoutCramped();
  const [selectedFriend, setSelectedFriend] = useState<Friend>();
  if (!friendList.data) return <FriendsPlaceholder friendList={friendList} />;

  const { friends } = friendList.data;
  const items = friends
    .slice(0, SHOWN_FRIEND_COUNT)
    .map((friend) => (
      <FriendItem
        key={friend.userId}
        friend={friend}
        layout={isCramped ? 'row' : 'tile'}
        onPress={() => setSelectedFriend(friend)}
      />
    ));
  return (
    <>
      <ListGroup>
        {friends.length === 0 ? (
          <ListRow icon={Users} title={t('friends.emptyTitle')} subtitle={t('friends.emptyMessage')} />
        ) : (
          <View className={isCramped ? '' : 'flex-row'}>{items}</View>
        )}
        {friends.length > SHOWN_FRIEND_COUNT && (
          <ListRow
            title={t('friends.seeAll')}
            value={String(friends.length)}
            onPress={() => router.navigate('/friends')}
          />
        )}
      </ListGroup>
      {selectedFriend && <FriendSheet friend={selectedFriend} onClose={() => setSelectedFriend(undefined)} />}
    </>
  );
}
