import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRequestPushPermission } from '@/hooks/push/usePushPermission';
import { useOpenPushPrompt } from '@/hooks/push/usePushPrompt';
import { PushBanner } from './PushBanner';

/** The permission prompt and the foreground banner, above whichever screen is open. */
export function PushOverlay(): ReactNode {
  const { t } = useTranslation();
  const { reason, close } = useOpenPushPrompt();
  const requestPermission = useRequestPushPermission();
  return (
    <>
      <PushBanner />
      {reason && (
        <ConfirmSheet
          title={t(`push.prompt.${reason}.title`)}
          message={t(`push.prompt.${reason}.message`)}
          confirmLabel={t('push.turnOn')}
          cancelLabel={t('push.prompt.decline')}
          onConfirm={() => {
            close();
            requestPermission();
          }}
          onClose={close}
        />
      )}
    </>
  );
}
