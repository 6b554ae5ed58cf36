import { type NotificationKind, notificationKindSchema } from '@ambo/core/account/preferences';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionNotice } from '@/components/push/PermissionNotice';
import { Header } from '@/components/ui/Header';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useUpdatePreferences } from '@/hooks/account/useUpdatePreferences';
import { useUser } from '@/hooks/account/useUser';
import { usePushPermission } from '@/hooks/push/usePushPermission';

const KIND_ICONS: Record<NotificationKind, LucideIcon> = {
  reminders: BellRing,
  announcements: Megaphone,
  events: CalendarDays,
  membership: UserPlus,
  chat: MessageCircle,
  assignments: BookOpen,
};

export default function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { disabledNotificationKinds } = useUser();
  const updatePreferences = useUpdatePreferences();
  const isAllowed = usePushPermission() === 'granted';

  function setKindEnabled(kind: NotificationKind, isEnabled: boolean): void {
    const otherKinds = disabledNotificationKinds.filter((disabledKind) => disabledKind !== kind);
    updatePreferences({ disabledNotificationKinds: isEnabled ? otherKinds : [...otherKinds, kind] });
  }

  return (
    <Screen>
      <Header title={t('push.title')} />
      <ScreenBody>
        <PermissionNotice />
        <ListGroup>
          {notificationKindSchema.options.map((kind) => (
            <SwitchRow
              key={kind}
              icon={KIND_ICONS[kind]}
              title={t(`push.kinds.${kind}.title`)}
              subtitle={t(`push.kinds.${kind}.description`)}
              isOn={isAllowed && !disabledNotificationKinds.includes(kind)}
              isDisabled={!isAllowed}
              onChange={(isOn) => setKindEnabled(kind, isOn)}
            />
          ))}
        </ListGroup>
        <Text variant="caption" color="textMuted">
          {t('push.footnote')}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
