import { getAngelProviderCallable } from '@ambo/core/angel/callables';
import { defineCallable } from '../runtime/definitions';

export const getAngelProvider = defineCallable(getAngelProviderCallable, async ({ services }) => ({
  providerName: services.languageModel.getProviderName(),
}));
