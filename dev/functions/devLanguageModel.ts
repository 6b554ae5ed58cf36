import type { LanguageModelSettings } from '../../functions/src/angel/languageModelSettings';
import type { BackendAddress } from '../backendAddress';

export function createDevLanguageModel(address: BackendAddress): LanguageModelSettings {
  return { address };
}
