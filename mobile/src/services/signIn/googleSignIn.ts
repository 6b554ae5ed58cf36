import { AppError } from '@ambo/core/common/errors';
import { exchangeGoogleCodeCallable } from '@ambo/core/signIn/callables';
import { AuthRequest, Prompt } from 'expo-auth-session';
import { type AuthCredential, GoogleAuthProvider } from 'firebase/auth';
import type { Functions } from 'firebase/functions';
import { callFunction } from '../firebase/callFunction';
import { waitForRedirect } from './waitForRedirect';

export interface GoogleSettings {
  authorizationEndpoint: string;
  clientId: string;
  /** The address of the `redirectSignIn` function. */
  redirectUri: string;
}

/** The authorization code flow with PKCE. The server exchanges the code, so no token is in a URL. */
export async function getGoogleCredential(
  functions: Functions,
  { authorizationEndpoint, clientId, redirectUri }: GoogleSettings,
  signal: AbortSignal,
): Promise<AuthCredential | null> {
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
  });
  const redirectUrl = await waitForRedirect(
    await request.makeAuthUrlAsync({ authorizationEndpoint }),
    signal,
  );
  if (!redirectUrl) return null;

  const result = request.parseReturnUrl(redirectUrl);
  const errorCode = result.type === 'error' ? result.error?.code : undefined;
  if (errorCode === 'access_denied') return null;

  const code = result.type === 'success' ? result.params.code : undefined;
  const { codeVerifier } = request;
  if (!code || !codeVerifier) {
    throw new AppError('sign-in-failed', `The redirect has no valid code (error: ${errorCode ?? 'none'})`);
  }
  const { idToken } = await callFunction(functions, exchangeGoogleCodeCallable, { code, codeVerifier });
  return GoogleAuthProvider.credential(idToken);
}
