import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useSession } from '@/hooks/app/useSession';
import { useMemberName } from '@/hooks/chat/useMemberName';

export function RespondentRow({ groupId, userId }: { groupId: string; userId: string }): ReactNode {
  const { t } = useTranslation();
  const { uid } = useSession();
  const { name } = useMemberName(groupId, userId);
  return (
    <View className="flex-row items-center gap-3 py-2">
      <Avatar seed={userId} name={name} size={36} />
      <Text className="flex-1">{userId === uid ? t('events.respondents.you') : name}</Text>
    </View>
  );
}
