import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayPage } from '../../domain/day/dayPage';
import { formatDuration } from '../../domain/time';
import { useShortHaulNotice } from '../hooks/useShortHaulNotice';
import { Banner } from './Banner';

/** What a day holds that its grid doesn't show. */
export function DayNotes({ page }: { page: DayPage }): ReactElement {
  const { t } = useTranslation();
  const shortHaul = useShortHaulNotice()(page);
  return (
    <>
      {page.unreadable > 0 && (
        <Banner
          icon="database-alert-outline"
          tone="danger"
          message={t('day.unreadableNote')}
        />
      )}
      {page.priorMinutes > 0 && (
        <Banner
          icon="history"
          message={t('day.priorHoursNote', {
            hours: formatDuration(page.priorMinutes),
          })}
        />
      )}
      {shortHaul && <Banner {...shortHaul} />}
    </>
  );
}
