import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { unique } from '../../../domain/lists';
import { Note } from '../../../shared/components/AppText';
import { Card, Fact, Section } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Layout';
import { useFormat } from '../../../shared/hooks/useFormat';
import { formatNumber } from '../../../domain/formatNumber';
import type { BackupSummary } from '../../../store/backup/restore';
import { useDriver, useLogbook } from '../../../store/hooks';
import {
  logbookDateRange,
  type LogbookDateRange,
} from '../../../store/queries/dateRangeQueries';
import { useQuery } from '../../../store/useQuery';

function DateRangeFacts({ span, signedDays }: LogbookDateRange): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Fact
        label={t('restore.logs')}
        value={
          span
            ? unique(span).map(format.fullDate).join(' – ')
            : t('restore.noLogs')
        }
      />
      <Fact label={t('restore.signedDays')} value={formatNumber(signedDays)} />
    </>
  );
}

function WhatItReplaces(): ReactElement {
  const { t } = useTranslation();
  const { driverName } = useDriver().profile;
  const { data: dateRange } = useQuery(logbookDateRange);
  return (
    <Section title={t('restore.replaces')}>
      <Card tone="over">
        <Fact label={t('profile.driver')} value={driverName} />
        {dateRange && <DateRangeFacts {...dateRange} />}
        <Note color="overText">{t('restore.replacesAll')}</Note>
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
  const hasLogbook = useLogbook(state => state.phase === 'ready');
  return (
    <>
      <Section
        title={t('restore.holds', { date: format.fullDate(summary.madeOn) })}
      >
        <Card>
          <Fact
            label={t('profile.driver')}
            value={`${summary.driverName} · ${summary.carrierName}`}
          />
          <DateRangeFacts {...summary} />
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
      {hasLogbook && <WhatItReplaces />}
    </>
  );
}
