import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../../domain/calendar';
import type { DayPage } from '../../../domain/day/dayPage';
import { formatNumber } from '../../../domain/formatNumber';
import { STATUSES } from '../../../domain/records';
import { formatDuration, minuteOf } from '../../../domain/time';
import {
  describeClaim,
  describeEntry,
  describePair,
} from '../../../i18n/describeHours';
import { AppText, Note } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Card, Fact } from '../../../shared/components/Card';
import { DayGraph } from '../../../shared/components/DayGraph';
import { DayNotes } from '../../../shared/components/DayNotes';
import { DaySum } from '../../../shared/components/DaySum';
import { Column, Row } from '../../../shared/components/Layout';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';
import { useChangeDay } from '../../../shared/hooks/useDay';
import { useViolationNotice } from '../../exceptions';
import { LetterheadCard } from './LetterheadCard';

export function DaySummary({ page }: { page: DayPage }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const violationNotice = useViolationNotice();
  const changeDay = useChangeDay();
  const { details, date } = page;
  return (
    <>
      <Card>
        <DayGraph page={page} />
        <Row gap="none">
          {STATUSES.map(line => (
            <Column key={line} accessible fill>
              <AppText
                variant="caption"
                color={DUTY_LOOK[line].color}
                room="tight"
                centered
              >
                {t(`timeline.columns.${line}`)}
              </AppText>
              <AppText variant="title" room="tight" centered>
                {formatDuration(page.totals[line])}
              </AppText>
            </Column>
          ))}
        </Row>
        <DaySum page={page} />
        {page.changes.map(entry => (
          <Note key={entry.id}>
            {describeEntry(
              entry,
              formatTime(page.letterhead.homeTz, minuteOf(entry.startAt)),
              t,
            )}
          </Note>
        ))}
      </Card>
      <DayNotes page={page} />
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
