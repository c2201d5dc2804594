import { createInstance, type i18n } from 'i18next';
import en from './locales/en.json';
import es from './locales/es.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'es';

export function translatorFor(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // The `html` tag escapes whatever goes into a document.
    interpolation: { escapeValue: false },
  });
  return instance;
}
