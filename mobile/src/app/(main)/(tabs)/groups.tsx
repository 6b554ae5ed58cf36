import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AwaitingSync } from '@/components/groups/AwaitingSync';
import { GroupList } from '@/components/groups/GroupList';
import { HeaderAction } from '@/components/groups/HeaderAction';
import { Button } from '@/components/ui/Button';
import { CodeEntrySheet } from '@/components/ui/CodeEntrySheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { GradientHeader } from '@/components/ui/GradientHeader';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCameraAccess } from '@/hooks/groups/useCameraAccess';
import { useOwnMemberships } from '@/hooks/groups/useMemberships';
import { useOpenInvite } from '@/hooks/groups/useOpenInvite';

export default function GroupsScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const openInvite = useOpenInvite();
  const camera = useCameraAccess();
  const membershipsQuery = useOwnMemberships();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const memberships = membershipsQuery.data;
  const isEmpty = memberships?.length === 0;
  const canScan = camera.status !== 'denied';

  const openEditor = (): void => router.navigate('/create-group');
  const openScanner = (): void => router.navigate('/scan');
  const openCodeEntry = (): void => setIsEnteringCode(true);

  return (
    <Screen>
      <GradientHeader>
        <Text role="heading" variant="display" color="onDark" maxScale={1.2}>
          {t('groups.title')}
        </Text>
        {!isEmpty && (
          <View className="flex-row gap-2">
            <HeaderAction icon={Plus} label={t('groups.create')} onPress={openEditor} />
            {canScan && <HeaderAction icon={ScanLine} label={t('groups.scan')} onPress={openScanner} />}
            <HeaderAction icon={Ticket} label={t('groups.enterCode')} onPress={openCodeEntry} />
          </View>
        )}
      </GradientHeader>
      {!memberships && <AwaitingSync query={membershipsQuery} />}
      {memberships && !isEmpty && <GroupList memberships={memberships} />}
      {isEmpty && (
        <EmptyState icon={Users} title={t('groups.empty.title')} message={t('groups.empty.message')}>
          {canScan && <Button label={t('groups.scan')} icon={ScanLine} onPress={openScanner} />}
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              label={t('groups.enterInviteCode')}
              variant={canScan ? 'secondary' : 'primary'}
              onPress={openCodeEntry}
              className="max-w-full grow"
            />
            <Button
              label={t('groups.create')}
              variant="secondary"
              onPress={openEditor}
              className="max-w-full grow"
            />
          </View>
        </EmptyState>
      )}
      {isEnteringCode && (
        <CodeEntrySheet kind="join" onSubmit={openInvite} onClose={() => setIsEnteringCode(false)}>
          {!canScan && (
            <Button
              label={t('groups.scanner.allowCamera')}
              variant="link"
              size="small"
              onPress={camera.requestAccess}
            />
          )}
        </CodeEntrySheet>
      )}
    </Screen>
  );
}
