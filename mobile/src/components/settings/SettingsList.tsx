import { notificationKindSchema } from '@ambo/core/account/preferences';
import { useRouter } from 'expo-router';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Crown from 'lucide-react-native/icons/crown';
import Feather from 'lucide-react-native/icons/feather';
import Info from 'lucide-react-native/icons/info';
import Moon from 'lucide-react-native/icons/moon';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTier, useUser } from '@/hooks/account/useUser';
import { usePushPermission } from '@/hooks/push/usePushPermission';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SignOutRow } from './SignOutRow';

export function SettingsList(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { theme, textSize, disabledNotificationKinds } = useUser();
  const tier = useTier();
  const pushPermission = usePushPermission();
  const isPushOn =
    pushPermission === 'granted' && disabledNotificationKinds.length < notificationKindSchema.options.length;
  const rows = [
    {
      path: 'theme',
      icon: Moon,
      title: t('settings.theme.title'),
      value: t(`settings.theme.options.${theme}`),
    },
    {
      path: 'text-size',
      icon: ALargeSmall,
      title: t('settings.textSize.title'),
      value: t(`settings.textSize.options.${textSize}`),
    },
    {
      path: 'notifications',
      icon: Bell,
      title: t('settings.notifications'),
      value: pushPermission && t(isPushOn ? 'settings.on' : 'settings.off'),
    },
    {
      path: 'subscription',
      icon: Crown,
      title: t('settings.subscription'),
      value: t(`billing.tiers.${tier}`),
    },
    { path: 'blocked', icon: Ban, title: t('settings.blocked') },
    { path: 'angel', icon: Feather, title: t('settings.angel') },
    { path: 'about', icon: Info, title: t('settings.about.title') },
    { path: 'delete-account', icon: Trash, title: t('settings.deleteAccount'), isDestructive: true },
  ];
  return (
    <ListGroup>
      {rows.map(({ path, ...row }) => (
        <ListRow key={path} {...row} onPress={() => router.navigate(`/settings/${path}`)} />
      ))}
      <SignOutRow />
    </ListGroup>
  );
}
