import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findingsOf, type Finding } from '../../../domain/day/findings';
import type { DutyEntry } from '../../../domain/records';
import { minuteOf } from '../../../domain/time';
import { describeEntry, timeOn } from '../../../i18n/describeHours';
import { Note } from '../../../shared/components/AppText';
import { ListCard, Section } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { useChangeDay, type Day } from '../../../shared/hooks/useDay';

/** What an officer would cite, each with the way to mend it. */
export function Findings({
  day: { page, log },
}: {
  day: Day;
}): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const changeDay = useChangeDay();
  const findings = findingsOf(page, log);
  if (findings.length === 0) {
    return null;
  }

  const describe = (entry: DutyEntry): string =>
    describeEntry(entry, timeOn(page, minuteOf(entry.startAt), t), t);
  const mend = ({ entry }: Finding): void =>
    changeDay(page, () =>
      entry
        ? navigate('EditEntry', { entry })
        : navigate('DayDetails', { date: page.date }),
    );

  return (
    <Section title={t('findings.title')}>
      <ListCard tone="near">
        {findings.map(finding => (
          <ListRow
            key={finding.entry?.id ?? finding.kind}
            title={t(`findings.${finding.kind}`)}
            detail={finding.entry && describe(finding.entry)}
            onPress={() => mend(finding)}
          />
        ))}
      </ListCard>
      <Note>{t('findings.neverBlocks')}</Note>
    </Section>
  );
}
