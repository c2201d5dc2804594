import { createInstance, type i18n } from 'i18next';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useServices } from '../shared/services/ServicesContext';
import { useLogbook } from '../store/hooks';
import en from './locales/en.json';
import es from './locales/es.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'es';

function translatorFor(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // Nothing translated is put into HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

export function useLanguage(): Language {
  const choice = useLogbook(state => state.preferences.language);
  const { phoneLanguage } = useServices();
  return useMemo(() => {
    if (choice !== 'phone') {
      return choice;
    }
    return /^es\b/.test(phoneLanguage()) ? 'es' : 'en';
  }, [choice, phoneLanguage]);
}

export function LanguageProvider({
  children,
}: PropsWithChildren): ReactElement {
  const language = useLanguage();
  const translator = useMemo(() => translatorFor(language), [language]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
