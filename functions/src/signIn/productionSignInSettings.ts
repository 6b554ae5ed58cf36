import { GOOGLE_REDIRECT_PATH } from '@ambo/core/signIn/redirect';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createProductionSiteSettings } from '../site/productionSiteSettings';
import type { SignInSettings } from './signInSettings';

export function createProductionSignInSettings(): SignInSettings {
  const site = createProductionSiteSettings();
  const googleClientId = defineString('GOOGLE_CLIENT_ID', { description: 'The id of the Web OAuth client' });
  const googleClientSecret = defineSecret('GOOGLE_CLIENT_SECRET');
  const appleKeyId = defineString('APPLE_SIGN_IN_KEY_ID', {
    description: 'The id of the Sign in with Apple key',
  });
  const applePrivateKey = defineSecret('APPLE_SIGN_IN_PRIVATE_KEY');

  return {
    google: {
      secrets: [googleClientSecret],
      getClient: () => ({
        tokenUrl: 'https://oauth2.googleapis.com/token',
        clientId: googleClientId.value(),
        clientSecret: googleClientSecret.value(),
        redirectUri: `${site.getDetails().siteUrl}${GOOGLE_REDIRECT_PATH}`,
      }),
    },
    apple: {
      secrets: [applePrivateKey],
      getClient: () => ({
        origin: 'https://appleid.apple.com',
        teamId: site.getDetails().appleTeamId,
        clientId: site.getDetails().applicationId,
        keyId: appleKeyId.value(),
        privateKey: applePrivateKey.value(),
      }),
    },
  };
}
