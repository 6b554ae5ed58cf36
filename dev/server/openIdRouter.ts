import { Router } from 'express';
import {
  Events,
  type MutableResponse,
  type MutableToken,
  OAuth2Issuer,
  OAuth2Service,
  type TokenRequestIncomingMessage,
} from 'oauth2-mock-server';

/** A local OpenID provider that approves every request. Each authorization code is a new person. */
export async function createOpenIdRouter(issuerUrl: string): Promise<Router> {
  const issuer = new OAuth2Issuer();
  issuer.url = issuerUrl;
  await issuer.keys.generate('RS256');

  const service = new OAuth2Service(issuer, { token: '/auth/token', revoke: '/auth/revoke' })
    .on(Events.BeforeTokenSigning, (token: MutableToken, { body }: TokenRequestIncomingMessage) => {
      Object.assign(token.payload, { sub: body.code, email: `${body.code}@ambo.example` });
    })
    .on(Events.BeforeResponse, (response: MutableResponse, { body }: TokenRequestIncomingMessage) => {
      if (!('client_secret' in body))
        Object.assign(response, { statusCode: 401, body: { error: 'invalid_client' } });
    });
  return Router().use(service.requestHandler);
}
