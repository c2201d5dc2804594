import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../domain/formatNumber';
import { unique } from '../../../domain/lists';
import { formatDuration } from '../../../domain/time';
import { AppText, Note } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Card, Fact, Section } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Layout';
import { useFormat } from '../../../shared/hooks/useFormat';
import type { OnlyOnPhone } from '../../../store/backup/onlyOnPhone';
import type { BackupSummary } from '../../../store/backup/restore';

const DEFECTS_NAMED = 4;

/** One line for each kind of thing that a restore would take away. */
export function useDescribeLoss(): (loss: OnlyOnPhone) => string[] {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ dates, minutesDriven, reports, openDefects }) =>
    [
      dates.length > 0 &&
        t('restore.loss.days', { dates: format.dates(dates) }),
      minutesDriven > 0 &&
        t('restore.loss.driving', { time: formatDuration(minutesDriven) }),
      reports > 0 && t('restore.loss.reports', { count: reports }),
      openDefects.length > 0 &&
        `${t('inspection.openCount', {
          count: openDefects.length,
        })}: ${openDefects
          .slice(0, DEFECTS_NAMED)
          .map(({ note }) => note)
          .join('; ')}`,
    ].flatMap(line => (line ? `• ${line}` : []));
}

function WhatWouldGo({ loss }: { loss: OnlyOnPhone }): ReactElement {
  const { t } = useTranslation();
  const lines = useDescribeLoss()(loss);
  return lines.length === 0 ? (
    <Banner
      icon="check-circle-outline"
      tone="good"
      message={t('restore.loss.nothing')}
    />
  ) : (
    <Section title={t('restore.loss.title')}>
      <Card tone="over">
        {lines.map(line => (
          <AppText key={line} variant="strong">
            {line}
          </AppText>
        ))}
        <Note>{t('restore.keepsOld')}</Note>
      </Card>
    </Section>
  );
}

export function BackupContents({
  summary,
}: {
  summary: BackupSummary;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { span, onlyOnPhone } = summary;
  return (
    <>
      {onlyOnPhone && <WhatWouldGo loss={onlyOnPhone} />}
      <Section
        title={t('restore.holds', { date: format.fullDate(summary.madeOn) })}
      >
        <Card>
          <Fact
            label={t('profile.driver')}
            value={`${summary.driverName} · ${summary.carrierName}`}
          />
          <Fact
            label={t('restore.logs')}
            value={
              span
                ? unique(span).map(format.fullDate).join(' – ')
                : t('restore.noLogs')
            }
          />
          <Fact
            label={t('restore.signedDays')}
            value={formatNumber(summary.signedDays)}
          />
          <Row align="flex-start">
            <Fact
              fill
              label={t('restore.entries')}
              value={formatNumber(summary.entries)}
            />
            <Fact
              fill
              label={t('restore.reports')}
              value={formatNumber(summary.reports)}
            />
          </Row>
        </Card>
      </Section>
    </>
  );
}
