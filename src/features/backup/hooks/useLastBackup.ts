import { useTranslation } from 'react-i18next';
import { dateAt } from '../../../domain/calendar';
import { isBackupDue } from '../../../domain/preferences';
import { minuteOf } from '../../../domain/time';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useDriver, useFromNow, useLogbook } from '../../../store/hooks';

export function useLastBackup(): { text: string; due: boolean } {
  const { t } = useTranslation();
  const format = useFormat();
  const { profile } = useDriver();
  const preferences = useLogbook(state => state.preferences);
  const due = useFromNow(now => isBackupDue(preferences, profile, now));
  const at = preferences.lastBackupAt;
  return {
    due,
    text: at
      ? t('backup.last', {
          date: format.fullDate(dateAt(profile, minuteOf(at))),
        })
      : t('backup.never'),
  };
}
