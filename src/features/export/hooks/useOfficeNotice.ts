import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OFFICE } from '../../../domain/hours/ruleBooks';
import { addDays } from '../../../domain/time';
import type { Notice } from '../../../shared/components/Banner';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useLogbook, useToday } from '../../../store/hooks';
import { unsentDates } from '../../../store/queries/officeQueries';
import { useQuery } from '../../../store/useQuery';

export function useOfficeNotice(): Notice | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const today = useToday();
  const noOffice = useLogbook(state => state.preferences.noOffice);
  const [oldest] =
    useQuery(unsentDates, addDays(today, -OFFICE.remindFromDay)).data ?? [];
  if (!oldest || noOffice) {
    return null;
  }
  const due = addDays(oldest, OFFICE.dueDays);
  return {
    icon: 'send-clock-outline',
    message: t(due < today ? 'office.overdue' : 'office.due', {
      date: format.shortDate(oldest),
      due: format.shortDate(due),
    }),
    action: {
      label: t('office.send'),
      onPress: () => navigate('Export', { unsent: true }),
    },
  };
}
