import {
  type LanguageModelSettings,
  MODEL_TIMEOUT_MS,
} from '../../functions/src/angel/languageModelSettings';
import { type BackendAddress, getDevServerUrl } from '../backendAddress';

export const LOCAL_PROVIDER_NAME = 'the local development server';

/** The local server, unless `ANGEL_BASE_URL` and `ANGEL_MODEL` name a real endpoint. */
export function createDevLanguageModel(address: BackendAddress): LanguageModelSettings {
  const { ANGEL_BASE_URL, ANGEL_MODEL, ANGEL_API_KEY, ANGEL_PROVIDER_NAME } = process.env;
  return {
    secrets: [],
    getProviderName: () =>
      ANGEL_BASE_URL ? (ANGEL_PROVIDER_NAME ?? new URL(ANGEL_BASE_URL).host) : LOCAL_PROVIDER_NAME,
    getModel: () => ({
      baseUrl: ANGEL_BASE_URL || `${getDevServerUrl(address)}/model`,
      modelName: ANGEL_MODEL ?? 'local',
      apiKey: ANGEL_API_KEY ?? 'unused',
      timeoutMs: MODEL_TIMEOUT_MS,
      maxCallsPerDay: 5000,
    }),
  };
}
