import type { User } from '@ambo/core/account/user';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/app/useRuntime';
import { useEndSession } from '@/hooks/deletion/useEndSession';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

/** Replaces the app for a user who is suspended or marked for deletion. */
export function AccountClosedScreen({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const { contactEmail } = useServices();
  const endSession = useEndSession();
  const errorCode = user.deletionRequestedAt ? 'account-deleted' : 'account-suspended';

  return (
    <Screen>
      <EmptyState icon={UserX} title={t(`deletion.closed.${errorCode}`)} message={t(`errors.${errorCode}`)}>
        <Text selectable variant="bodyStrong" color="accentText" className="mb-4 text-center">
          {contactEmail}
        </Text>
        <Button
          label={t('deletion.closed.signOut')}
          isLoading={endSession.isPending}
          onPress={() => endSession.mutate()}
        />
      </EmptyState>
    </Screen>
  );
}
