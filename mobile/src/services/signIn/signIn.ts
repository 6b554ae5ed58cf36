import { AppError } from '@ambo/core/common/errors';
import { FirebaseError } from 'firebase/app';
import { type Auth, onAuthStateChanged, signInWithCredential, signOut } from 'firebase/auth';
import type { SignInMethod, SignInProvider } from './signInProvider';

function convertSignInError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const firebaseCode = error instanceof FirebaseError ? error.code : undefined;
  if (firebaseCode === 'auth/network-request-failed')
    return new AppError('offline', 'Firebase Auth is unreachable');
  if (firebaseCode === 'auth/user-disabled')
    return new AppError('account-deleted', 'The account is disabled');
  return new AppError('sign-in-failed', 'The provider or Firebase Auth refused the sign-in', {
    cause: error,
  });
}

export async function signIn(
  auth: Auth,
  provider: SignInProvider,
  method: SignInMethod,
  signal: AbortSignal,
): Promise<void> {
  try {
    const credential = await provider.getCredential(method, signal);
    if (!credential || signal.aborted) return;
    await signInWithCredential(auth, credential);
    // The request cannot be aborted, so a cancel that came meanwhile is applied afterwards.
    if (signal.aborted) await signOut(auth);
  } catch (error) {
    if (!signal.aborted) throw convertSignInError(error);
  }
}

export function subscribeToUid(auth: Auth, onChange: (uid: string | null) => void): () => void {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}
