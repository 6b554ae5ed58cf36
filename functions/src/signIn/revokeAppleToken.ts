import { z } from 'zod/v3';
import { postForm } from './postForm';
import type { AppleClient } from './signInSettings';

const CLIENT_SECRET_LIFETIME_S = 300;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

async function createClientSecret(client: AppleClient, now: Date): Promise<string> {
  const { importPKCS8, SignJWT } = await import('jose');
  const issuedAt = Math.floor(now.getTime() / 1000);
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: client.keyId })
    .setIssuer(client.teamId)
    .setSubject(client.clientId)
    .setAudience(client.origin)
    .setIssuedAt(issuedAt)
    .setExpirationTime(issuedAt + CLIENT_SECRET_LIFETIME_S)
    .sign(await importPKCS8(client.privateKey, 'ES256'));
}

/** Ends the app's Sign in with Apple grant. `authorizationCode` is valid for 5 minutes. */
export async function revokeAppleToken(
  client: AppleClient,
  authorizationCode: string,
  now: Date,
): Promise<void> {
  const credentials = { client_id: client.clientId, client_secret: await createClientSecret(client, now) };
  const response = await postForm(`${client.origin}/auth/token`, {
    ...credentials,
    grant_type: 'authorization_code',
    code: authorizationCode,
  });
  await postForm(`${client.origin}/auth/revoke`, {
    ...credentials,
    token: tokenResponseSchema.parse(await response.json()).refresh_token,
    token_type_hint: 'refresh_token',
  });
}
