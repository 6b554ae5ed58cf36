import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { usePushPermission, useRequestPushPermission } from '@/hooks/push/usePushPermission';

/** Says that notifications are off and offers the way to turn them on. Empty while they are allowed. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  if (!permission || permission === 'granted') return null;
  return (
    <Notice icon={BellOff} message={t(`push.notice.${permission}`)}>
      {permission === 'denied' ? (
        <Button size="small" label={t('push.openSettings')} onPress={() => void Linking.openSettings()} />
      ) : (
        <Button size="small" label={t('push.turnOn')} onPress={requestPermission} />
      )}
    </Notice>
  );
}
