import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayPage } from '../../domain/day/dayPage';
import type { ShortHaul } from '../../domain/hours/shortHaul';
import { formatDuration } from '../../domain/time';
import { Banner } from './Banner';

export function ShortHaulNote({
  standing,
}: Pick<ShortHaul, 'standing'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon="map-marker-radius-outline"
      tone={standing === 'lapsed' ? 'warning' : 'info'}
      message={t(`day.shortHaul.${standing}`)}
    />
  );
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
      {page.shortHaul && <ShortHaulNote standing={page.shortHaul.standing} />}
    </>
  );
}
