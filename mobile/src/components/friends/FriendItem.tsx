import type { Friend } from '@ambo/core/friends/friend';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../ui/Avatar';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { StreakCount } from './StreakCount';

interface FriendItemProps {
  friend: Friend;
  layout: 'tile' | 'row';
  onPress: () => void;
}

export function FriendItem({ friend, layout, onPress }: FriendItemProps): ReactNode {
  const { t } = useTranslation();
  const { userId, displayName, streakCount } = friend;
  const label = `${displayName}, ${t('friends.streak', { count: streakCount })}`;
  const avatar = <Avatar seed={userId} name={displayName} size={44} />;
  const streak = <StreakCount count={streakCount} />;

  if (layout === 'row') {
    return (
      <ListRow aria-label={label} leading={avatar} title={displayName} trailing={streak} onPress={onPress} />
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} className="flex-1 items-center gap-0.5 px-1 py-3">
      {avatar}
      <Text variant="captionStrong" numberOfLines={1} className="max-w-full pt-1">
        {displayName}
      </Text>
      {streak}
    </Touchable>
  );
}
