import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { FEDERAL_RULES } from '../../domain/hours/ruleBooks';
import { translatorFor, type Language } from '../../i18n/translator';
import { useServices } from '../../services/ServicesContext';
import { useLogbook } from '../../store/hooks';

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
  always,
  children,
}: PropsWithChildren<{ always?: Language }>): ReactElement {
  const chosen = useLanguage();
  const language = always ?? chosen;
  const { book, cycle, restartHours } = useLogbook(
    state => state.recent?.driver.profile ?? FEDERAL_RULES,
  );
  const translator = useMemo(
    () => translatorFor(language, { book, cycle, restartHours }),
    [language, book, cycle, restartHours],
  );
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
