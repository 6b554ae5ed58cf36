import type { LanguageModelSettings } from './languageModelSettings';

export function createProductionLanguageModel(): LanguageModelSettings {
  return {};
}
