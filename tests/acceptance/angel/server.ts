import { randomUUID } from 'node:crypto';
import { logger } from 'firebase-functions/logger';
import { createDevLanguageModel } from '../../../dev/functions/devLanguageModel';
import { askAngel } from '../../../functions/src/angel';
import { writeUser } from '../../support/accounts';
import { ANGEL_CONSENT } from '../../support/angel';
import { backendAddress } from '../../support/database';
import { createServerContext } from '../../support/serverContext';

// The handler logs each failure that the tests cause.
beforeAll(() => jest.spyOn(logger, 'warn').mockImplementation());

export async function createUser(fields = {}) {
  const uid = randomUUID();
  await writeUser(uid, { ...ANGEL_CONSENT, ...fields });
  return uid;
}

/** Runs `askAngel` in this process. `model` overrides settings of the local model. */
export function ask(uid, input, { now = new Date(), model = {} } = {}) {
  const settings = createDevLanguageModel(backendAddress);
  const languageModel = { ...settings, getModel: () => ({ ...settings.getModel(), ...model }) };
  return askAngel.handle(createServerContext({ uid, now, services: { languageModel } }), input);
}
