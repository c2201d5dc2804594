import { useRef, type ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dateAt, plainCalendar, type Calendar } from '../../../domain/calendar';
import type { LogDate } from '../../../domain/time';
import { AppText, Note } from '../../../shared/components/AppText';
import { Button, IconButton } from '../../../shared/components/Button';
import { Card, Section } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Layout';
import { ChipsField } from '../../../shared/forms/ChoiceFields';
import { PriorHoursFields } from '../../../shared/forms/driver/PriorHoursFields';
import { DutyField, LocationField } from '../../../shared/forms/EntryFields';
import { MomentField } from '../../../shared/forms/MomentField';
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
  const { fields, append, remove, replace } = useFieldArray<TypedFirstDay>({
    name: 'changes',
  });
  const { getValues } = useFormContext<TypedFirstDay>();
  const putAside = useRef<TypedFirstDay['changes']>([]);
  const addChange = (): void =>
    append(
      { at: blankMoment(today), duty: '', location: '' },
      { shouldFocus: false },
    );

  function answer(workedSince: string): void {
    const typed = fields.length > 0 ? getValues('changes') : putAside.current;
    putAside.current = typed;
    if (workedSince === 'no') {
      remove();
    } else if (typed.length > 0) {
      replace(typed);
    } else {
      addChange();
    }
  }

  return (
    <Section title={t('onboarding.sinceThen')}>
      <ChipsField
        name="workedSince"
        label={t('onboarding.workedSince')}
        onChoose={answer}
        choices={[
          { value: 'no', label: t('onboarding.stillResting') },
          { value: 'yes', label: t('onboarding.haveWorked') },
        ]}
      />
      {fields.map(({ id }, index) => {
        const title = t('onboarding.change', { number: index + 1 });
        return (
          <Card key={id} role="group" aria-label={title}>
            <Row>
              <AppText variant="strong" fill>
                {title}
              </AppText>
              {fields.length > 1 && (
                <IconButton
                  icon="trash-can-outline"
                  label={t('onboarding.removeChange')}
                  onPress={() => remove(index)}
                />
              )}
            </Row>
            <DutyField name={`changes.${index}.duty`} farmWork={farmWork} />
            <MomentField
              name={`changes.${index}.at`}
              label={t('entry.start')}
              calendar={calendar}
              latest={today}
            />
            <LocationField name={`changes.${index}.location`} />
          </Card>
        );
      })}
      {fields.length > 0 && (
        <Button
          kind="secondary"
          icon="plus"
          label={t('onboarding.addChange')}
          onPress={addChange}
        />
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
        changes: [],
      }}
      answer={firstDay => ({ firstDay })}
      skipped={{ firstDay: undefined }}
    >
      <Note>{t('onboarding.firstDayHint')}</Note>
      <PriorHoursFields calendar={calendar} today={today} />
      <ChangesSince
        farmWork={calendar.farmWork}
        calendar={calendar}
        today={today}
      />
    </WizardStep>
  );
}
