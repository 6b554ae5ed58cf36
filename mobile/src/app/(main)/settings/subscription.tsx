import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useRouter } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckoutNotice } from '@/components/billing/CheckoutNotice';
import { PlanCard } from '@/components/billing/PlanCard';
import { PlusBenefits } from '@/components/billing/PlusBenefits';
import { RestoreButton } from '@/components/billing/RestoreButton';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useTier, useUser } from '@/hooks/account/useUser';
import { useServices } from '@/hooks/app/useRuntime';
import { useCheckout } from '@/hooks/billing/useCheckout';

export default function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { managementUrl } = useServices().billing;
  const tier = useTier();
  const { plusExpiresAt } = useUser();
  const checkout = useCheckout();
  const openStore = useMutation({ mutationFn: (url: string) => openURL(url) });
  return (
    <Screen>
      <Header title={t('settings.subscription')} />
      <ScreenBody>
        <PlanCard />
        <SectionLabel className="pt-2">{t('billing.benefitsLabel')}</SectionLabel>
        <PlusBenefits />
        <View className="mt-auto gap-2">
          <CheckoutNotice checkout={checkout} />
          {tier === 'free' && (
            <Button
              label={t('billing.seePlans')}
              variant="accent"
              onPress={() => router.navigate('/paywall?reason=settings')}
            />
          )}
          {managementUrl !== null && plusExpiresAt !== null && (
            <Button
              label={t('billing.manage')}
              variant="secondary"
              icon={ExternalLink}
              onPress={() => openStore.mutate(managementUrl)}
            />
          )}
          {managementUrl !== null && <RestoreButton checkout={checkout} />}
        </View>
      </ScreenBody>
    </Screen>
  );
}
