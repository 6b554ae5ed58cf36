import { getActiveTier, type Tier, type User } from '@ambo/core/account/user';
import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { PROFILE_SOURCES, readProfile } from '@/services/account/readProfile';
import type { Profile } from '@/services/account/userCache';
import { useLocalQuery } from '../app/useLocalQuery';
import { useSession } from '../app/useSession';

export const UserContext = createContext<User | null>(null);

export function useProfile(): UseQueryResult<Profile | null> {
  const session = useSession();
  return useLocalQuery({
    queryKey: ['profile', session.uid],
    queryFn: () => readProfile(session),
    sources: PROFILE_SOURCES,
  });
}

/** The signed-in user, with queued attempts and preference changes applied. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser requires UserContext');
  return user;
}

export function useTier(): Tier {
  return getActiveTier(useUser(), new Date());
}
