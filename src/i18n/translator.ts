import { createInstance, type i18n } from 'i18next';
import {
  FEDERAL_RULES,
  figuresOf,
  type HoursRules,
} from '../domain/hours/ruleBooks';
import { remembered } from '../domain/lists';
import en from './locales/en.json';
import es from './locales/es.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Language = 'en' | 'es';

const translators = new Map<string, i18n>();

/** Every text can name the figures of the rules, such as `{{driveHours}}`, without being handed them. */
export function translatorFor(
  language: Language,
  rules: HoursRules = FEDERAL_RULES,
): i18n {
  return remembered(
    translators,
    [language, rules.book, rules.cycle, rules.restartHours].join(),
    () => newTranslator(language, rules),
  );
}

function newTranslator(language: Language, rules: HoursRules): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, es: { translation: es } },
    initAsync: false,
    // The `html` tag escapes whatever goes into a document.
    interpolation: { escapeValue: false, defaultVariables: figuresOf(rules) },
  });
  return instance;
}
