import { AppError } from '@ambo/core/common/errors';
import {
  type AppleAuthenticationCredential,
  AppleAuthenticationScope,
  type AppleAuthenticationSignInOptions,
  signInAsync,
} from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { type AuthCredential, OAuthProvider } from 'firebase/auth';
import { z } from 'zod/v3';

const cancellationSchema = z.object({ code: z.literal('ERR_REQUEST_CANCELED') });

async function requestAuthorization(
  options: AppleAuthenticationSignInOptions,
): Promise<AppleAuthenticationCredential | null> {
  try {
    return await signInAsync(options);
  } catch (error) {
    if (cancellationSchema.safeParse(error).success) return null;
    throw new AppError('sign-in-failed', 'Apple refused the authorization', { cause: error });
  }
}

/** Apple signs the nonce's SHA-256 into the token, and Firebase checks it against the raw nonce. */
export async function getAppleCredential(): Promise<AuthCredential | null> {
  const rawNonce = randomUUID();
  const authorization = await requestAuthorization({
    requestedScopes: [AppleAuthenticationScope.EMAIL],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  if (!authorization) return null;
  if (!authorization.identityToken) throw new AppError('sign-in-failed', 'Apple returned no identityToken');
  return new OAuthProvider('apple.com').credential({ idToken: authorization.identityToken, rawNonce });
}

export async function getAppleAuthorizationCode(): Promise<string | null> {
  return (await requestAuthorization({}))?.authorizationCode ?? null;
}
