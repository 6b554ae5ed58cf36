import { useRouter } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FriendListQuery } from '@/hooks/friends/useFriendList';
import { useCameraAccess } from '@/hooks/groups/useCameraAccess';
import { Button } from '../ui/Button';
import { EnterCodeButton } from './EnterCodeButton';
import { MyQrSheet } from './MyQrSheet';

const BUTTON_PROPS = { variant: 'secondary', size: 'small', className: 'grow' } as const;

export function FriendActions({ friendList }: { friendList: FriendListQuery }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { status: cameraStatus } = useCameraAccess();
  const [isQrOpen, setIsQrOpen] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('friends.myQr.title')}
        icon={QrCode}
        onPress={() => setIsQrOpen(true)}
        {...BUTTON_PROPS}
      />
      {cameraStatus !== 'denied' && (
        <Button
          label={t('friends.scan')}
          icon={ScanLine}
          onPress={() => router.navigate('/scan?kind=friend')}
          {...BUTTON_PROPS}
        />
      )}
      <EnterCodeButton label={t('friends.enterCode')} method="navigate" {...BUTTON_PROPS} />
      {isQrOpen && <MyQrSheet friendList={friendList} onClose={() => setIsQrOpen(false)} />}
    </View>
  );
}
