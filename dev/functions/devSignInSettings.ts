import type { SignInSettings } from '../../functions/src/signIn/signInSettings';
import { type BackendAddress, getFunctionUrl } from '../backendAddress';

/** The port of the local OpenID provider that the sign-in tests start. Test logins need none. */
export function createDevSignInSettings(address: BackendAddress): SignInSettings {
  const origin = `http://${address.host}:${address.ports.devServer}/oauth`;
  return {
    google: {
      secrets: [],
      getClient: () => ({
        tokenUrl: `${origin}/token`,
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
        keyId: 'dev',
        privateKey: '',
      }),
    },
  };
}
