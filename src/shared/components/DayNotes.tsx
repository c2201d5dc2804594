import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DaySheet } from '../../domain/day/daySheet';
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
export function DayNotes({ sheet }: { sheet: DaySheet }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {sheet.unreadable > 0 && (
        <Banner
          icon="database-alert-outline"
          tone="danger"
          message={t('day.unreadableNote')}
        />
      )}
      {sheet.stated > 0 && (
        <Banner
          icon="history"
          message={t('day.statedNote', { hours: formatDuration(sheet.stated) })}
        />
      )}
      {sheet.shortHaul && <ShortHaulNote standing={sheet.shortHaul.standing} />}
    </>
  );
}
