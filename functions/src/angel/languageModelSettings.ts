import type { GlobalOptions } from 'firebase-functions/options';

export const MODEL_TIMEOUT_MS = 30_000;

export interface LanguageModel {
  /** The address that `/chat/completions` is appended to. */
  baseUrl: string;
  modelName: string;
  apiKey: string;
  timeoutMs: number;
  /** The project's cap on model calls in one UTC day. */
  maxCallsPerDay: number;
}

export interface LanguageModelSettings {
  secrets: GlobalOptions['secrets'];
  /** Shown to users, whose consent is stored under this name. */
  getProviderName: () => string;
  /** Deployment parameters have values only while a function runs. */
  getModel: () => LanguageModel;
}
