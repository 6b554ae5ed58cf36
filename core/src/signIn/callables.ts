import { z } from 'zod/v3';

export const authorizationCodeSchema = z.string().min(1).max(2048);

export const exchangeGoogleCodeCallable = {
  name: 'exchangeGoogleCode',
  input: z.object({ code: authorizationCodeSchema, codeVerifier: z.string().min(43).max(128) }),
  output: z.object({ idToken: z.string() }),
};
