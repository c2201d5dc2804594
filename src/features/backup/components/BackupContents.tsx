import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { unique } from '../../../domain/lists';
import { Note } from '../../../shared/components/AppText';
import { Card, Fact, Section } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Layout';
import { useFormat } from '../../../shared/hooks/useFormat';
import { formatNumber } from '../../../shared/utils/formatNumber';
import type { BackupSummary } from '../../../store/backup/restore';
import { useDriver, useLogbook } from '../../../store/hooks';
import {
  logbookExtent,
  type LogbookExtent,
} from '../../../store/queries/extentQueries';
import { useQuery } from '../../../store/useQuery';

function ExtentFacts({ span, signedDays }: LogbookExtent): ReactElement {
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
  const { data: extent } = useQuery(logbookExtent);
  return (
    <Section title={t('restore.replaces')}>
      <Card tone="over">
        <Fact label={t('profile.driver')} value={driverName} />
        {extent && <ExtentFacts {...extent} />}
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
          <ExtentFacts {...summary} />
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
