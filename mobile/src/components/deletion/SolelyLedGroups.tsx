import { deleteGroupCallable } from '@ambo/core/groups/callables';
import type { Group } from '@ambo/core/groups/group';
import { useRouter } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHandOverGroup } from '@/hooks/deletion/useSolelyLedGroups';
import { GroupAvatar } from '../groups/GroupAvatar';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

function GroupCard({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const groupDeletion = useHandOverGroup(deleteGroupCallable);
  const [isConfirming, setIsConfirming] = useState(false);
  const { id: groupId, name: groupName, memberCount } = group;

  return (
    <Card>
      <ListRow
        title={groupName}
        subtitle={t('deletion.soleLeader.memberCount', { count: memberCount })}
        leading={<GroupAvatar group={group} size={44} />}
      />
      <View className="gap-2 px-3.5 pb-3.5">
        {memberCount > 1 && (
          <Button
            label={t('deletion.soleLeader.chooseSuccessor')}
            accessibilityLabel={t('deletion.soleLeader.chooseSuccessorFor', { groupName })}
            icon={Crown}
            size="small"
            onPress={() => router.navigate(`/settings/successor/${groupId}`)}
          />
        )}
        <Button
          label={t('deletion.soleLeader.deleteGroup')}
          accessibilityLabel={t('deletion.soleLeader.deleteGroupNamed', { groupName })}
          variant="secondary"
          size="small"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      {isConfirming && (
        <ConfirmSheet
          title={t('deletion.soleLeader.deleteTitle', { groupName })}
          message={t('deletion.soleLeader.deleteMessage')}
          confirmLabel={t('deletion.soleLeader.confirmDeletion')}
          isDestructive
          isLoading={groupDeletion.isPending}
          onConfirm={() => groupDeletion.mutate({ groupId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

export function SolelyLedGroups({ groups }: { groups: Group[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-4 pb-4">
      <View className="gap-1">
        <Text role="heading" variant="heading">
          {t('deletion.soleLeader.title')}
        </Text>
        <Text color="textMuted">{t('deletion.soleLeader.message')}</Text>
      </View>
      {groups.map((group) => (
        <GroupCard key={group.id} group={group} />
      ))}
    </View>
  );
}
