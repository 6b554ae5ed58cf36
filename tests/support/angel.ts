import { randomUUID } from 'node:crypto';
import { getUtcMonth } from '@ambo/core/angel/quota';
import { getDevServerUrl } from '../../dev/backendAddress';
import { LOCAL_PROVIDER_NAME } from '../../dev/functions/devLanguageModel';
import { backendAddress, readCollection, readDocument, writeDocument } from './database';
import { waitUntil } from './waitUntil';

/** User fields for a consent to the local model server. */
export const ANGEL_CONSENT = { angelConsentProvider: LOCAL_PROVIDER_NAME };

/** Scripts the local model server's answers to a question of its own, which no other test asks. */
export async function scriptQuestion(steps: object[] = [], wording = 'Is purgatory a second chance?') {
  const id = randomUUID();
  const text = `${wording} ${id.replaceAll('-', '')}`;
  async function post(path: string) {
    const response = await fetch(`${getDevServerUrl(backendAddress)}/model/${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ question: text, steps }),
    });
    return response.json();
  }
  await post('script');
  return {
    input: { id, text },
    readRequests: () => post('requests'),
    waitForRequest: () => waitUntil(async () => expect(await post('requests')).not.toEqual([])),
    release: () => post('release'),
  };
}

export async function readAngelCount(uid: string, month = getUtcMonth(new Date())) {
  return (await readDocument(`users/${uid}/usagePeriods/${month}`))?.angelCount ?? 0;
}

export function writeAngelCount(uid: string, angelCount: number, month = getUtcMonth(new Date())) {
  return writeDocument(`users/${uid}/usagePeriods/${month}`, { userId: uid, month, angelCount });
}

export function readAngelMessages(uid: string) {
  return readCollection(`users/${uid}/angelMessages`);
}
