import { createContext, use } from 'react';
import type { Session } from '@/services/session/session';

export const SessionContext = createContext<Session | null>(null);

/** For screens under `app/(main)`, which mount only while a user is signed in. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires SessionContext');
  return session;
}
