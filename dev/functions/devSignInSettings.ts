import { generateKeyPairSync } from 'node:crypto';
import type { SignInSettings } from '../../functions/src/signIn/signInSettings';
import { type BackendAddress, getDevServerUrl, getFunctionUrl } from '../backendAddress';

function generatePrivateKey(): string {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

/** The dev server's OpenID provider stands in for both Google and Apple. Test logins skip it. */
export function createDevSignInSettings(address: BackendAddress): SignInSettings {
  const origin = `${getDevServerUrl(address)}/openid`;
  return {
    google: {
      secrets: [],
      getClient: () => ({
        tokenUrl: `${origin}/auth/token`,
        clientId: 'dev-client',
        clientSecret: 'dev-secret',
        redirectUri: getFunctionUrl(address, 'redirectSignIn'),
      }),
    },
    apple: {
      secrets: [],
      getClient: () => ({
        origin,
        teamId: 'DEVTEAM000',
        clientId: 'app.ambo.dev',
        keyId: 'DEVKEY0000',
        privateKey: generatePrivateKey(),
      }),
    },
  };
}
