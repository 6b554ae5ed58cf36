import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionConfirmation } from '@/components/deletion/DeletionConfirmation';
import { DeletionEffects } from '@/components/deletion/DeletionEffects';
import { SolelyLedGroups } from '@/components/deletion/SolelyLedGroups';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { QueryState } from '@/components/ui/QueryState';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/Screen';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { useSolelyLedGroups } from '@/hooks/deletion/useSolelyLedGroups';

export default function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const groupsQuery = useSolelyLedGroups();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen>
      <Header title={t('deletion.title')} />
      <QueryState query={groupsQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {(groups) => (
          <>
            <ScreenBody>
              {groups.length > 0 && <SolelyLedGroups groups={groups} />}
              <DeletionEffects />
            </ScreenBody>
            <ScreenFooter>
              <Button
                label={t('deletion.request')}
                variant="danger"
                isDisabled={groups.length > 0}
                onPress={() => setIsConfirming(true)}
              />
            </ScreenFooter>
          </>
        )}
      </QueryState>
      {isConfirming && <DeletionConfirmation onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
