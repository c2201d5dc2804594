import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dateAt, plainCalendar, type Calendar } from '../../../domain/calendar';
import { tidyPlace } from '../../../domain/input/places';
import { tidyText } from '../../../domain/input/text';
import type { LogDate } from '../../../domain/time';
import { Note } from '../../../shared/components/AppText';
import { Section } from '../../../shared/components/Card';
import { ChipsField } from '../../../shared/forms/ChoiceFields';
import { PriorHoursFields } from '../../../shared/forms/driver/PriorHoursFields';
import { DateField } from '../../../shared/forms/PickerFields';
import { ChangeRows } from '../../../shared/forms/rows/ChangeRows';
import { blankRow } from '../../../shared/forms/rows/rowsSchema';
import { blankMoment } from '../../../shared/forms/schemas';
import { useFromNow, useReadNow } from '../../../store/hooks';
import type { Wizard } from '../hooks/useWizard';
import { firstDaySchema, type TypedFirstDay } from '../utils/firstDaySchema';
import { WizardStep } from './WizardStep';

function ChangesSince({
  calendar,
  today,
  farmWork,
}: {
  farmWork: boolean;
  calendar: Calendar;
  today: LogDate;
}): ReactElement {
  const { t } = useTranslation();
  const [workedSince, first, location] = useWatch<
    TypedFirstDay,
    ['workedSince', 'backAtWorkOn', 'priorHours.location']
  >({
    name: ['workedSince', 'backAtWorkOn', 'priorHours.location'],
  });
  return (
    <Section title={t('onboarding.sinceThen')}>
      <ChipsField
        name="workedSince"
        label={t('onboarding.workedSince')}
        choices={[
          { value: 'no', label: t('onboarding.stillResting') },
          { value: 'yes', label: t('common.yes') },
        ]}
      />
      {workedSince === 'yes' && (
        <>
          <DateField
            name="backAtWorkOn"
            label={t('onboarding.backAtWorkOn')}
            hint={t('rows.hint')}
            latest={today}
          />
          <ChangeRows
            days={{ calendar, first, last: today }}
            earlier={[{ duty: 'OFF', location: tidyPlace(tidyText(location)) }]}
            farmWork={farmWork}
          />
        </>
      )}
    </Section>
  );
}

export function FirstDayStep({ wizard }: { wizard: Wizard }): ReactElement {
  const { t } = useTranslation();
  const { identity, rules } = wizard.answers;
  const calendar = { ...plainCalendar(identity!.homeTz), ...rules! };
  const today = useFromNow(now => dateAt(calendar, now));
  const schema = firstDaySchema(calendar, useReadNow());
  return (
    <WizardStep
      wizard={wizard}
      schema={schema}
      blank={{
        priorHours: { rest: blankMoment(today), location: '', hours: {} },
        workedSince: '',
        backAtWorkOn: today,
        rows: [blankRow([])],
      }}
      answer={firstDay => ({ firstDay })}
      skipped={{ firstDay: undefined }}
    >
      <Note>
        {t(
          calendar.malfunctionOn
            ? 'malfunction.firstDayHint'
            : 'onboarding.firstDayHint',
        )}
      </Note>
      <PriorHoursFields calendar={calendar} today={today} />
      <ChangesSince
        farmWork={calendar.farmWork}
        calendar={calendar}
        today={today}
      />
    </WizardStep>
  );
}
