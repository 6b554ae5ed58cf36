import type { PushSender } from '../../functions/src/push/pushSender';
import { type BackendAddress, getDevServerUrl } from '../backendAddress';

/** Posts to the dev server's push inbox, which the fake phone polls. */
export function createFakePushSender(address: BackendAddress): PushSender {
  return {
    secrets: [],
    send: async (tokens, message) => {
      const values = tokens.map(({ value }) => value);
      const response = await fetch(`${getDevServerUrl(address)}/push`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ tokens: values, message }),
      });
      return { deadTokens: [], retryableTokens: response.ok ? [] : values };
    },
  };
}
