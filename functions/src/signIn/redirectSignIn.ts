import { APP_REDIRECT_URI } from '@ambo/core/signIn/redirect';
import type { EndpointDefinition } from '../runtime/definitions';

const FORWARDED_PARAMETERS = ['code', 'state', 'error'];

export const redirectSignIn: EndpointDefinition = {
  kind: 'endpoint',
  handle: (_context, request, response) => {
    const parameters = new URLSearchParams();
    for (const name of FORWARDED_PARAMETERS) {
      const value = request.query[name];
      if (typeof value === 'string') parameters.set(name, value);
    }
    response.set('Cache-Control', 'no-store').redirect(`${APP_REDIRECT_URI}?${parameters}`);
  },
};
