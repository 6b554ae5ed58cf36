export type LanguageModelSettings = object;
