import type { ReactElement } from 'react';
import type { Field } from '../../../documents/dayFields';
import {
  notLoggedNotice,
  PRIOR_HOURS,
  priorHoursTotals,
} from '../../../documents/openingPage';
import { shortDate } from '../../../documents/wording';
import type { DayPage } from '../../../domain/day/dayPage';
import { hasRecord } from '../../../domain/day/pageFacts';
import { formatDuration } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { Section } from '../../../shared/components/Card';
import { signedPriorHours } from '../../../store/queries/dayQueries';
import { useQuery } from '../../../store/useQuery';
import { Certification } from './Certification';
import { FieldList } from './FieldList';

/** Stands for a day before the log began, or goes with the day on which it did. */
export function PriorHoursRecord({
  page,
}: {
  page: DayPage;
}): ReactElement | null {
  const { data: stated } = useQuery(signedPriorHours);
  if (!stated?.days.some(({ date }) => date === page.date)) {
    return stated === undefined || hasRecord(page) ? null : (
      <AppText>{notLoggedNotice([page])}</AppText>
    );
  }
  return (
    <>
      <Section title={`${PRIOR_HOURS.title}, ${PRIOR_HOURS.aside}`}>
        <AppText>{`${PRIOR_HOURS.about}:`}</AppText>
        <FieldList
          fields={[
            ...stated.days.map(
              ({ date, minutes }): Field => [
                shortDate(date),
                formatDuration(minutes),
              ],
            ),
            ...priorHoursTotals(stated),
          ]}
        />
      </Section>
      <Certification {...stated} />
    </>
  );
}
