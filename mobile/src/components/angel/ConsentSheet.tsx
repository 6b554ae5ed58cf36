import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAngelConsent } from '@/hooks/angel/useAngelConsent';
import { Button } from '../ui/Button';
import { QueryState } from '../ui/QueryState';
import { Sheet } from '../ui/Sheet';
import { ListSkeleton } from '../ui/Skeleton';
import { ConsentTerms } from './ConsentTerms';

interface ConsentSheetProps {
  onAccept: (providerName: string) => void;
  onClose: () => void;
}

export function ConsentSheet({ onAccept, onClose }: ConsentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { provider } = useAngelConsent();
  return (
    <Sheet title={t('angel.consent.sheetTitle')} onClose={onClose}>
      <QueryState query={provider} skeleton={<ListSkeleton />}>
        {({ providerName }) => (
          <>
            <ConsentTerms providerName={providerName} />
            <Button label={t('angel.consent.agreeAndAsk')} onPress={() => onAccept(providerName)} />
          </>
        )}
      </QueryState>
      <Button label={t('angel.consent.decline')} variant="link" size="small" onPress={onClose} />
    </Sheet>
  );
}
