import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { type LanguageModelSettings, MODEL_TIMEOUT_MS } from './languageModelSettings';

export function createProductionLanguageModel(): LanguageModelSettings {
  const providerName = defineString('ANGEL_PROVIDER_NAME', {
    description: 'The company that runs the language model, as the consent screen names it',
  });
  const baseUrl = defineString('ANGEL_BASE_URL', {
    description: 'The base URL of a chat-completions endpoint, without /chat/completions',
  });
  const modelName = defineString('ANGEL_MODEL', { description: 'The model name that the endpoint expects' });
  const maxCallsPerDay = defineInt('ANGEL_MAX_CALLS_PER_DAY', {
    description: 'The cap on model calls of all users in one UTC day',
    default: 5000,
  });
  const apiKey = defineSecret('ANGEL_API_KEY');
  return {
    secrets: [apiKey],
    getProviderName: () => providerName.value(),
    getModel: () => ({
      baseUrl: baseUrl.value(),
      modelName: modelName.value(),
      apiKey: apiKey.value(),
      timeoutMs: MODEL_TIMEOUT_MS,
      maxCallsPerDay: maxCallsPerDay.value(),
    }),
  };
}
