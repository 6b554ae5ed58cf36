import { useIsFocused, useLocalSearchParams } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QrScanner } from '@/components/groups/QrScanner';
import { Button } from '@/components/ui/Button';
import { CodeEntrySheet } from '@/components/ui/CodeEntrySheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCameraAccess } from '@/hooks/groups/useCameraAccess';
import { useOpenInvite } from '@/hooks/groups/useOpenInvite';

/** Scans group and friend codes alike. With the parameter `kind=friend`, a typed code is a friend's. */
export default function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  const kind = useLocalSearchParams<{ kind?: string }>().kind === 'friend' ? 'friend' : 'join';
  const isFocused = useIsFocused();
  const openInvite = useOpenInvite('replace');
  const { status, requestAccess } = useCameraAccess();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const [isCameraUnavailable, setIsCameraUnavailable] = useState(false);
  const entryLabel = t(kind === 'friend' ? 'groups.scanner.enterFriendCode' : 'groups.enterInviteCode');

  useEffect(() => {
    if (status === 'undetermined') requestAccess();
  }, [requestAccess, status]);

  return (
    <Screen>
      <Header title={t('groups.scanner.title')} />
      {status === 'denied' || isCameraUnavailable ? (
        <EmptyState
          icon={CameraOff}
          title={t('groups.scanner.deniedTitle')}
          message={t('groups.scanner.deniedMessage')}
        >
          <Button label={entryLabel} onPress={() => setIsEnteringCode(true)} />
          {status === 'denied' && (
            <Button label={t('groups.scanner.allowCamera')} variant="link" onPress={requestAccess} />
          )}
        </EmptyState>
      ) : (
        <>
          <View className="mx-5 mt-2 flex-1 items-center justify-center overflow-hidden rounded-3xl bg-black">
            {status === 'granted' && isFocused && !isEnteringCode && (
              <QrScanner onScan={openInvite} onUnavailable={() => setIsCameraUnavailable(true)} />
            )}
            <View className="aspect-square w-3/5 rounded-3xl border-[3px] border-accent" />
          </View>
          <ScreenFooter>
            <Text variant="secondary" color="textMuted" className="pb-1 text-center">
              {t('groups.scanner.hint')}
            </Text>
            <Button
              label={entryLabel}
              icon={Keyboard}
              variant="secondary"
              onPress={() => setIsEnteringCode(true)}
            />
          </ScreenFooter>
        </>
      )}
      {isEnteringCode && (
        <CodeEntrySheet kind={kind} onSubmit={openInvite} onClose={() => setIsEnteringCode(false)} />
      )}
    </Screen>
  );
}
