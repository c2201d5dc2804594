import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { translatorFor, type Language } from '../../i18n/translator';
import { useServices } from '../../services/ServicesContext';
import { languageOf, rulesIn } from '../../store/background/translation';
import { useLogbook } from '../../store/hooks';

export function LanguageProvider({
  always,
  children,
}: PropsWithChildren<{ always?: Language }>): ReactElement {
  const [phoneLanguage] = useState(useServices().phoneLanguage);
  const translator = useLogbook(state =>
    translatorFor(always ?? languageOf(state, phoneLanguage), rulesIn(state)),
  );
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
