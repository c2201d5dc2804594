import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayPage } from '../../domain/day/dayPage';
import type { ShortHaul } from '../../domain/hours/shortHaul';
import { formatDuration } from '../../domain/time';
import { Banner, type Notice } from './Banner';

export function shortHaulNotice({ standing }: ShortHaul, t: TFunction): Notice {
  return {
    icon: 'map-marker-radius-outline',
    tone: standing === 'lapsed' ? 'warning' : 'info',
    message: t(`day.shortHaul.${standing}`),
  };
}

/** What a day holds that its grid doesn't show. */
export function DayNotes({ page }: { page: DayPage }): ReactElement {
  const { t } = useTranslation();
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
      {page.shortHaul && <Banner {...shortHaulNotice(page.shortHaul, t)} />}
    </>
  );
}
