import { FEED_SOURCES } from '@ambo/core/grow/feedSources';
import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProfileSection } from '@/components/profile/ProfileSection';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RoseWindow } from '@/components/ui/RoseWindow';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOpenUrl } from '@/hooks/app/useOpenUrl';
import { useServices } from '@/hooks/app/useRuntime';
import { showErrorToast } from '@/services/device/toast';

const SOURCES = [
  { key: 'catechism', icon: ScrollText, url: 'https://www.scborromeo.org/ccc.htm' },
  { key: 'scripture', icon: BookOpen, url: 'https://bible.usccb.org/bible' },
] as const;

export default function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { siteUrl, contactEmail } = useServices();
  const openUrl = useOpenUrl();
  const openMailApp = useMutation({
    mutationFn: () => openURL(`mailto:${contactEmail}`),
    meta: { isErrorHandled: true },
    onError: () => showErrorToast(t('settings.about.noMailApp', { address: contactEmail })),
  });
  return (
    <Screen>
      <Header title={t('settings.about.title')} />
      <ScreenBody>
        <View className="items-center gap-1">
          <RoseWindow size={88} />
          <Text variant="title">{t('common.appName')}</Text>
          <Text variant="secondary" color="textMuted" className="text-center">
            {t('settings.about.name')}
          </Text>
        </View>
        <ProfileSection title={t('settings.about.lessonsLabel')}>
          <Card className="p-4">
            <Text variant="secondary">{t('settings.about.lessons')}</Text>
          </Card>
        </ProfileSection>
        <ProfileSection title={t('settings.about.sourcesLabel')}>
          <ListGroup>
            {SOURCES.map(({ key, icon, url }) => (
              <ListRow
                key={key}
                role="link"
                icon={icon}
                title={t(`settings.about.${key}`)}
                subtitle={t(`settings.about.${key}Detail`)}
                onPress={() => openUrl(url)}
              />
            ))}
          </ListGroup>
          <Text variant="caption" color="textMuted">
            {t('settings.about.media', { names: FEED_SOURCES.map(({ name }) => name).join(', ') })}
          </Text>
        </ProfileSection>
        <ProfileSection title={t('settings.about.helpLabel')}>
          <ListGroup>
            <ListRow
              role="link"
              icon={Mail}
              title={t('settings.about.contact')}
              subtitle={contactEmail}
              onPress={() => openMailApp.mutate()}
            />
            <ListRow
              role="link"
              icon={FileText}
              title={t('common.terms')}
              onPress={() => openUrl(`${siteUrl}/terms`)}
            />
            <ListRow
              role="link"
              icon={ShieldCheck}
              title={t('common.privacy')}
              onPress={() => openUrl(`${siteUrl}/privacy`)}
            />
          </ListGroup>
        </ProfileSection>
        <Text variant="caption" color="textMuted" className="text-center">
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
