import { requestDeletionCallable } from '@ambo/core/deletion/callables';
import { callFunction } from '../firebase/callFunction';
import type { Session } from '../session/session';
import { endSession } from '../session/signOut';
import type { SignInProvider } from '../signIn/signInProvider';
import type { Database } from '../storage/database';

const TIMEOUT_MS = 60_000;

/** Closes the account and signs out. Resolves to `false` if the user cancels Apple's confirmation. */
export async function requestDeletion(
  session: Session,
  database: Database,
  provider: SignInProvider,
): Promise<boolean> {
  const usesApple = session.auth.currentUser?.providerData.some(
    ({ providerId }) => providerId === 'apple.com',
  );
  const appleAuthorizationCode = usesApple ? await provider.getAppleAuthorizationCode?.() : undefined;
  if (appleAuthorizationCode === null) return false;

  const input = appleAuthorizationCode ? { appleAuthorizationCode } : {};
  await callFunction(session.functions, requestDeletionCallable, input, TIMEOUT_MS);
  await endSession(session, database);
  return true;
}
