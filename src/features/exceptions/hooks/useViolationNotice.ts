import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { DayPage } from '../../../domain/day/dayPage';
import { DAILY_RULES } from '../../../domain/hours/counts';
import { RULE_BOOKS } from '../../../domain/hours/ruleBooks';
import type { Violation } from '../../../domain/hours/violations';
import { describeViolation } from '../../../i18n/describeHours';
import type { Notice } from '../../../shared/components/Banner';
import { useChangeDay } from '../../../shared/hooks/useDay';

/** A violation, with the way to an exception where one could clear it. */
export function useViolationNotice(): (
  page: DayPage,
  violation: Violation,
) => Notice {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changeDay = useChangeDay();
  return (page, violation) => {
    const claimable =
      DAILY_RULES.some(rule => rule === violation.rule) &&
      RULE_BOOKS[page.letterhead.book].sections.adverse;
    const onPress = (): void =>
      changeDay(page, () =>
        navigation.navigate('Exceptions', { at: violation.from }),
      );
    return {
      icon: 'alert-octagon',
      tone: 'danger',
      message: describeViolation(page, violation, t),
      action: claimable ? { label: t('claims.title'), onPress } : undefined,
    };
  };
}
