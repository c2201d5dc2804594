import { FEDERAL_RULES, type HoursRules } from '../../domain/hours/ruleBooks';
import type { Language } from '../../i18n/translator';
import type { LogbookState } from '../logbookStore';

export function languageOf(
  { preferences }: LogbookState,
  phoneLanguage: string,
): Language {
  if (preferences.language !== 'phone') {
    return preferences.language;
  }
  return /^es\b/.test(phoneLanguage) ? 'es' : 'en';
}

export function rulesIn({ recent }: LogbookState): HoursRules {
  return recent?.driver.profile ?? FEDERAL_RULES;
}
