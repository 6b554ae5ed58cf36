import { useRouter } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAppState } from '@/hooks/app/useRuntime';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isSignedIn = useAppState((state) => state.session !== null);
  return (
    <Screen>
      <EmptyState icon={Compass} title={t('common.notFound.title')} message={t('common.notFound.message')}>
        <Button
          label={t('common.notFound.action')}
          onPress={() => router.dismissTo(isSignedIn ? '/' : '/welcome')}
        />
      </EmptyState>
    </Screen>
  );
}
