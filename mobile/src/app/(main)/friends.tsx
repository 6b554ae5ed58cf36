import type { Friend } from '@ambo/core/friends/friend';
import { FlashList } from '@shopify/flash-list';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FriendActions } from '@/components/friends/FriendActions';
import { FriendItem } from '@/components/friends/FriendItem';
import { FriendSheet } from '@/components/friends/FriendSheet';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useFriendList } from '@/hooks/friends/useFriendList';

export default function FriendsScreen(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const friendList = useFriendList();
  const [selectedFriend, setSelectedFriend] = useState<Friend>();
  return (
    <Screen>
      <Header title={t('friends.title')} />
      <View className="px-5 py-3">
        <FriendActions friendList={friendList} />
      </View>
      <QueryState query={friendList} skeleton={<ListSkeleton />}>
        {({ friends }) =>
          friends.length === 0 ? (
            <EmptyState icon={Users} title={t('friends.emptyTitle')} message={t('friends.emptyMessage')} />
          ) : (
            <FlashList
              data={friends}
              keyExtractor={({ userId }) => userId}
              contentContainerStyle={{ paddingHorizontal: 20, paddingBottom: bottom + 20 }}
              renderItem={({ item }) => (
                <Card className="mt-2">
                  <FriendItem friend={item} layout="row" onPress={() => setSelectedFriend(item)} />
                </Card>
              )}
            />
          )
        }
      </QueryState>
      {selectedFriend && <FriendSheet friend={selectedFriend} onClose={() => setSelectedFriend(undefined)} />}
    </Screen>
  );
}
