import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  changeLines,
  gridNotices,
  headingFields,
  pageTitle,
  recapFields,
  recapTitle,
  shortHaulStatement,
  TIME_RECORD,
  timeRecordFields,
} from '../../../documents/dayFields';
import {
  exceptionLines,
  longDate,
  REPORT_KINDS,
} from '../../../documents/wording';
import { formatZonedTime } from '../../../domain/calendar';
import type { DayPage, PageWithSignature } from '../../../domain/day/dayPage';
import { hasRecord } from '../../../domain/day/pageFacts';
import { isShortHaul } from '../../../domain/hours/shortHaul';
import { minuteOf, type LogDate } from '../../../domain/time';
import { AppText, Note } from '../../../shared/components/AppText';
import { ListCard, Section } from '../../../shared/components/Card';
import { DaySum } from '../../../shared/components/DaySum';
import { Column, Row } from '../../../shared/components/Layout';
import { Pending } from '../../../shared/components/Pending';
import { SPACE } from '../../../shared/constants/tokens';
import { useDay } from '../../../shared/hooks/useDay';
import { signedReportsOn } from '../../../store/queries/reportQueries';
import { useQuery } from '../../../store/useQuery';
import { ReportDetails } from '../../inspection';
import { Certification } from './Certification';
import { FieldList } from './FieldList';
import { PaperGrid } from './PaperGrid';
import { PriorHoursRecord } from './PriorHoursRecord';

function Changes({ page }: { page: DayPage }): ReactElement {
  return (
    <ListCard testID="roadside-entries">
      {changeLines(page).map(
        ({ time, status, hours, place, odometer, remark }, index) => {
          const written = [place, odometer && `Odometer ${odometer}`, remark]
            .filter(Boolean)
            .join(' · ');
          return (
            <Column key={index} accessible style={styles.change}>
              <Row>
                <AppText variant="strong" fill>{`${time} ${status}`}</AppText>
                <AppText variant="time">{hours}</AppText>
              </Row>
              {!!written && <AppText variant="small">{written}</AppText>}
            </Column>
          );
        },
      )}
    </ListCard>
  );
}

function Log({ page, signature }: PageWithSignature): ReactElement {
  // Whether a claim holds is for the officer to judge.
  const claims = page.claims.map(claim => ({ ...claim, voidBecause: null }));
  const sentences = (texts: string[]): ReactElement[] =>
    texts.map(text => (
      <AppText key={text} variant="small">
        {text}
      </AppText>
    ));
  return (
    <>
      <Column>
        <PaperGrid page={page} />
        <DaySum page={page} />
      </Column>
      {sentences(gridNotices(page))}
      {isShortHaul(page.shortHaul) && (
        <Column gap="sm">
          <AppText variant="strong">{TIME_RECORD}</AppText>
          {sentences([shortHaulStatement(page)])}
          <FieldList fields={timeRecordFields(page).flat()} />
        </Column>
      )}
      <Section title="Changes of duty status and remarks">
        <Changes page={page} />
        {sentences(exceptionLines({ ...page, claims }))}
      </Section>
      <FieldList fields={headingFields(page).flat()} />
      <Section title={recapTitle(page)}>
        <FieldList fields={recapFields(page)} />
      </Section>
      <Certification {...page} signature={signature} />
    </>
  );
}

/** All of one day's record and its inspections. It marks no violation: judging is the officer's. */
export function DayRecord({ date }: { date: LogDate }): ReactElement {
  const day = useDay(date);
  const reports = useQuery(signedReportsOn, date).data ?? [];
  if (!day.data) {
    return <Pending query={day} />;
  }
  const { page, signature } = day.data;
  return (
    <>
      <Column>
        <AppText role="heading" variant="title">
          {longDate(date)}
        </AppText>
        <Note>{pageTitle(page)}</Note>
      </Column>
      {hasRecord(page) && <Log page={page} signature={signature} />}
      <PriorHoursRecord page={page} />
      {reports.map(signed => {
        const { id, kind, at, signedUnder } = signed.report;
        return (
          <Column key={id} gap="md">
            <AppText role="heading" variant="title">
              {`${REPORT_KINDS[kind]} inspection, ${formatZonedTime(
                signedUnder.homeTz,
                minuteOf(at),
              )}`}
            </AppText>
            <ReportDetails signed={signed} readOnly />
          </Column>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  change: { paddingHorizontal: 12, paddingVertical: SPACE.xs },
});
