import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayPage } from '../../../domain/day/dayPage';
import { isWork } from '../../../domain/duty';
import { formatNumber } from '../../../domain/formatNumber';
import { isShortHaul } from '../../../domain/hours/shortHaul';
import { formatDuration, minuteOf } from '../../../domain/time';
import {
  describeClaim,
  describeEntry,
  describePair,
  timeOn,
} from '../../../i18n/describeHours';
import { Note } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Card, Fact } from '../../../shared/components/Card';
import { DayGraph } from '../../../shared/components/DayGraph';
import { DayNotes } from '../../../shared/components/DayNotes';
import { DaySum } from '../../../shared/components/DaySum';
import { DayTotals } from '../../../shared/components/DayTotals';
import { Row } from '../../../shared/components/Layout';
import { useChangeDay } from '../../../shared/hooks/useDay';
import { useCurrentEntry } from '../../../store/hooks';
import { useViolationNotice } from '../../exceptions';
import { LetterheadCard } from './LetterheadCard';

export function DaySummary({ page }: { page: DayPage }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const violationNotice = useViolationNotice();
  const changeDay = useChangeDay();
  const { details, date } = page;
  const working = isWork(useCurrentEntry()?.status);
  return (
    <>
      <DayNotes page={page} />
      <Card>
        <DayGraph page={page} />
        <DayTotals totals={page.totals} />
        <DaySum page={page} />
        {page.changes.map(entry => (
          <Note key={entry.id}>
            {describeEntry(entry, timeOn(page, minuteOf(entry.startAt), t), t)}
          </Note>
        ))}
      </Card>
      {isShortHaul(page.shortHaul) &&
        page.shortHaul!.timeRecords.map(({ start, end, minutesWorked }) => (
          <Card key={start}>
            <Row align="flex-start">
              <Fact
                fill
                label={t('shortHaul.start')}
                value={timeOn(page, start, t)}
              />
              <Fact
                fill
                label={t('shortHaul.release')}
                value={
                  working && page.shortHaul!.standing !== 'met'
                    ? ''
                    : timeOn(page, end, t)
                }
              />
              <Fact
                fill
                label={t('shortHaul.hours')}
                value={formatDuration(minutesWorked)}
              />
            </Row>
          </Card>
        ))}
      {page.violations.map(violation => (
        <Banner
          key={violation.rule + violation.from}
          {...violationNotice(page, violation)}
        />
      ))}
      {page.pairs.map(pair => (
        <Banner
          key={pair.completeAt}
          icon="bed-outline"
          message={describePair(page, pair, t)}
        />
      ))}
      {page.claims.map(claim => (
        <Banner
          key={claim.kind + claim.at}
          icon="gavel"
          message={describeClaim(page, claim, t)}
        />
      ))}
      <Card>
        <Row align="flex-start">
          <Fact
            fill
            label={t('details.miles')}
            value={
              details.miles === undefined ? '' : formatNumber(details.miles)
            }
          />
          <Fact
            fill
            label={t('details.coDriver')}
            value={details.coDrivers.join(', ')}
          />
        </Row>
        <Row align="flex-start">
          <Fact
            fill
            label={t('details.trucks')}
            value={details.trucks.join(', ')}
          />
          <Fact
            fill
            label={t('details.trailers')}
            value={details.trailers.join(', ')}
          />
        </Row>
        <Fact
          label={t('details.shippingDocs')}
          value={details.shipments.join(', ')}
        />
        <Button
          kind="secondary"
          icon="pencil-outline"
          label={t('certify.editDetails')}
          onPress={() =>
            changeDay(page, () => navigation.navigate('DayDetails', { date }))
          }
        />
      </Card>
      <LetterheadCard letterhead={page.letterhead} />
    </>
  );
}
