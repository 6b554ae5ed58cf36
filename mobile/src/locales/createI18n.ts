import { createInstance, type i18n } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, and a user's "$t(…)" must not be expanded.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  void instance.init();
  return instance;
}
