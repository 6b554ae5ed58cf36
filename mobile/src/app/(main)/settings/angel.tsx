import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsentTerms } from '@/components/angel/ConsentTerms';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useUpdatePreferences } from '@/hooks/account/useUpdatePreferences';
import { useAngelConsent } from '@/hooks/angel/useAngelConsent';

export default function AngelConsentScreen(): ReactNode {
  const { t } = useTranslation();
  const { provider, hasConsented } = useAngelConsent();
  const updatePreferences = useUpdatePreferences();
  return (
    <Screen>
      <Header title={t('angel.consent.screenTitle')} />
      <QueryState query={provider} skeleton={<ListSkeleton />}>
        {({ providerName }) => (
          <ScreenBody>
            <ConsentTerms providerName={providerName} />
            <Card>
              <SwitchRow
                title={t('angel.consent.switch', { providerName })}
                isOn={hasConsented}
                onChange={(isOn) => updatePreferences({ angelConsentProvider: isOn ? providerName : null })}
              />
            </Card>
            <Text variant="caption" color="textMuted">
              {t('angel.consent.switchHint')}
            </Text>
          </ScreenBody>
        )}
      </QueryState>
    </Screen>
  );
}
