import { FREE_LESSON_STARTS_PER_DAY } from '@ambo/core/learn/lessonStarts';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod/v3';
import { LegalLinks } from '@/components/account/LegalLinks';
import { PaywallHeader } from '@/components/billing/PaywallHeader';
import { PlanCard } from '@/components/billing/PlanCard';
import { PlusBenefits } from '@/components/billing/PlusBenefits';
import { PlusOffer } from '@/components/billing/PlusOffer';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { useTier } from '@/hooks/account/useUser';
import { useGoBack } from '@/hooks/app/useGoBack';

const reasonSchema = z.enum(['lessons', 'angel', 'practice', 'settings']).catch('settings');

/** The parameter `reason` chooses the explanation, and what is offered for free instead. */
export default function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const reason = reasonSchema.parse(useLocalSearchParams().reason);
  const isPlus = useTier() === 'plus';
  const freeActions = {
    lessons: () => router.dismissTo('/grow'),
    angel: () => router.replace('/library'),
    practice: () => router.replace('/challenge'),
    settings: goBack,
  };

  return (
    <Screen>
      <PaywallHeader
        message={
          isPlus
            ? t('billing.thanks')
            : t(`billing.reasons.${reason}`, { lessonCount: FREE_LESSON_STARTS_PER_DAY })
        }
      />
      <ScreenBody>
        <PlusBenefits />
        {isPlus ? (
          <>
            <PlanCard />
            <Button label={t('common.continue')} variant="accent" className="mt-auto" onPress={goBack} />
          </>
        ) : (
          <View className="grow">
            <PlusOffer />
            <View className="mt-auto pt-1">
              <Button
                label={t(`billing.freeActions.${reason}`)}
                variant="secondary"
                size="small"
                onPress={freeActions[reason]}
              />
              <LegalLinks />
            </View>
          </View>
        )}
      </ScreenBody>
    </Screen>
  );
}
