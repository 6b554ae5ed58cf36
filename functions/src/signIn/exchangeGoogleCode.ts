import { exchangeGoogleCodeCallable } from '@ambo/core/signIn/callables';
import { z } from 'zod/v3';
import { definePublicCallable } from '../runtime/definitions';
import { postForm } from './postForm';

const tokenResponseSchema = z.object({ id_token: z.string() });

/** Adds the client secret, which the phone must not hold. Firebase Auth verifies the ID token. */
export const exchangeGoogleCode = definePublicCallable(
  exchangeGoogleCodeCallable,
  async ({ services }, { code, codeVerifier }) => {
    const { tokenUrl, clientId, clientSecret, redirectUri } = services.signIn.google.getClient();
    const response = await postForm(tokenUrl, {
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
      client_id: clientId,
      client_secret: clientSecret,
      redirect_uri: redirectUri,
    });
    return { idToken: tokenResponseSchema.parse(await response.json()).id_token };
  },
  { getOptions: ({ signIn }) => ({ secrets: signIn.google.secrets }) },
);
