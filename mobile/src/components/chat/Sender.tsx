import type { Message } from '@ambo/core/chat/message';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberName } from '@/hooks/chat/useMemberName';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';

export function SenderAvatar({ message: { groupId, senderId } }: { message: Message }): ReactNode {
  const { name } = useMemberName(groupId, senderId);
  return <Avatar seed={senderId ?? name} name={name} size={32} />;
}

export function SenderName({ message: { groupId, senderId } }: { message: Message }): ReactNode {
  const { t } = useTranslation();
  const { name, isLeader } = useMemberName(groupId, senderId);
  return (
    <Text variant="captionStrong" color="accentText">
      {name}
      {isLeader && (
        <Text variant="captionStrong" color="textMuted">
          {` · ${t('chat.leader')}`}
        </Text>
      )}
    </Text>
  );
}
