import { useRouter } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUpdatePreferences } from '@/hooks/account/useUpdatePreferences';
import { useUser } from '@/hooks/account/useUser';
import { useCurrentGroup } from '@/hooks/groups/useGroup';
import { useActiveMemberships } from '@/hooks/groups/useMemberships';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';
import { SwitchRow } from '../ui/SwitchRow';
import { DeleteGroupSheet } from './DeleteGroupSheet';
import { LeaveGroupSheet } from './LeaveGroupSheet';

export function GroupSettings(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { group, isLeader } = useCurrentGroup();
  const { mutedGroupIds } = useUser();
  const memberships = useActiveMemberships();
  const updatePreferences = useUpdatePreferences();
  const [openSheet, setOpenSheet] = useState<'leave' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  // Built from the current memberships, so that groups the user has left drop out of the list.
  function setIsMuted(isMuted: boolean): void {
    const groupIds = memberships.map(({ groupId }) => groupId);
    updatePreferences({
      mutedGroupIds: groupIds.filter((groupId) =>
        groupId === group.id ? isMuted : mutedGroupIds.includes(groupId),
      ),
    });
  }

  return (
    <View className="mt-1 gap-2">
      <SectionLabel>{t('groups.settings.title')}</SectionLabel>
      <ListGroup>
        {isLeader && (
          <ListRow
            icon={Pencil}
            title={t('groups.form.editTitle')}
            subtitle={group.name}
            onPress={() => router.navigate(`/group/${group.id}/edit`)}
          />
        )}
        {isLeader && (
          <ListRow
            icon={Flag}
            title={t('groups.settings.reports')}
            onPress={() => router.navigate(`/group/${group.id}/reports`)}
          />
        )}
        <SwitchRow
          icon={BellOff}
          title={t('groups.settings.mute')}
          isOn={mutedGroupIds.includes(group.id)}
          onChange={setIsMuted}
        />
        <ListRow
          isDestructive
          icon={LogOut}
          title={t('groups.settings.leave')}
          trailing={null}
          onPress={() => setOpenSheet('leave')}
        />
        {isLeader && (
          <ListRow
            isDestructive
            icon={Trash}
            title={t('groups.settings.delete')}
            trailing={null}
            onPress={() => setOpenSheet('delete')}
          />
        )}
      </ListGroup>
      {openSheet === 'leave' && (
        <LeaveGroupSheet onChooseDeletion={() => setOpenSheet('delete')} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && <DeleteGroupSheet group={group} onClose={closeSheet} />}
    </View>
  );
}
