import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MALFUNCTION } from '../../../domain/hours/ruleBooks';
import { countDates } from '../../../domain/time';
import type { Notice } from '../../../shared/components/Banner';
import {
  useActions,
  useDriver,
  useLogbook,
  useToday,
} from '../../../store/hooks';
import { MalfunctionSheet } from '../components/MalfunctionSheet';

/** Counts the days of an ELD malfunction, and shows its steps unasked the first time. */
export function useMalfunction(): { notice: Notice | null; sheet?: ReactNode } {
  const { t } = useTranslation();
  const today = useToday();
  const { savePreferences } = useActions();
  const { malfunctionOn: on } = useDriver().profile;
  const seen = useLogbook(state => state.preferences.malfunction);
  const [asked, setAsked] = useState(false);
  const [closedFor, setClosedFor] = useState(seen?.on);
  if (!on) {
    return { notice: null };
  }
  const sharedAt = seen?.on === on ? seen.noticeSharedAt : undefined;
  const day = Math.max(1, countDates(on, today));
  const overdue = day > MALFUNCTION.repairDays;

  const close = (): void => {
    setAsked(false);
    setClosedFor(on);
    if (seen?.on !== on) {
      // If this isn't saved, the steps only show once more.
      savePreferences(() => ({ malfunction: { on } })).catch(() => {});
    }
  };

  return {
    notice: {
      icon: 'tablet-cellphone',
      tone: overdue || (!sharedAt && day <= 2) ? 'warning' : 'info',
      message: t(overdue ? 'malfunction.overdue' : 'malfunction.day', { day }),
      action: { label: t('malfunction.open'), onPress: () => setAsked(true) },
    },
    sheet: (asked || closedFor !== on) && (
      <MalfunctionSheet on={on} sharedAt={sharedAt} onClose={close} />
    ),
  };
}
