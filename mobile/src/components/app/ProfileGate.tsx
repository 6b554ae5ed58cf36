import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionSync } from '@/hooks/account/useSessionSync';
import { useProfile, UserContext } from '@/hooks/account/useUser';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { OnboardingScreen } from '../account/OnboardingScreen';
import { AccountClosedScreen } from '../deletion/AccountClosedScreen';
import { JourneySkeleton } from '../learn/JourneySkeleton';
import { ErrorState } from '../ui/ErrorState';
import { OfflineState } from '../ui/OfflineState';

/** Shows `children` to a user with a profile, and the Display name screen to one without. */
export function ProfileGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: profile, error, refetch } = useProfile();
  useSessionSync();

  if (profile?.user?.suspendedAt || profile?.user?.deletionRequestedAt)
    return <AccountClosedScreen user={profile.user} />;
  if (profile?.user) return <UserContext value={profile.user}>{children}</UserContext>;
  if (profile) return <OnboardingScreen />;
  if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
  if (profile === null && !isOnline) return <OfflineState message={t('onboarding.offline')} />;
  return <JourneySkeleton />;
}
