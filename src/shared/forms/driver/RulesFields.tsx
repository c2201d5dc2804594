import { useEffect, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  BOOK_NAMES,
  CYCLES,
  FEDERAL_RULES,
  figuresOf,
  RESTART_HOURS,
  RULE_BOOKS,
  type BookName,
} from '../../../domain/hours/ruleBooks';
import { EXEMPTIONS, type Profile } from '../../../domain/records';
import type { LogDate } from '../../../domain/time';
import { Section } from '../../components/Card';
import { CheckField, RadioField } from '../ChoiceFields';
import { DateField, ListField } from '../PickerFields';
import { oneOf } from '../schemas';

const [USUAL_RESTART, SHORT_RESTART] = RESTART_HOURS;

export const rulesSchema = z
  .object({
    book: z.enum(BOOK_NAMES),
    cycle: z.enum(CYCLES),
    exemption: oneOf(EXEMPTIONS),
    malfunctionOn: z.string(),
    shortRestart: z.boolean(),
    farmWork: z.boolean(),
  })
  .transform(({ shortRestart, ...rest }) => ({
    ...rest,
    malfunctionOn:
      rest.exemption === 'eld_malfunction' ? rest.malfunctionOn : undefined,
    restartHours: shortRestart ? SHORT_RESTART : USUAL_RESTART,
  }));

type TypedRules = z.input<typeof rulesSchema>;

export function typedRules(today: LogDate, profile?: Profile): TypedRules {
  const { book, cycle, restartHours } = profile ?? FEDERAL_RULES;
  return {
    book,
    cycle,
    exemption: profile?.exemption ?? '',
    malfunctionOn: profile?.malfunctionOn ?? today,
    shortRestart: restartHours === SHORT_RESTART,
    farmWork: profile?.farmWork ?? false,
  };
}

export function RulesFields({ today }: { today: LogDate }): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<TypedRules>();
  const [book, cycle, exemption] = useWatch<
    TypedRules,
    ['book', 'cycle', 'exemption']
  >({
    name: ['book', 'cycle', 'exemption'],
  });
  const { cycles } = RULE_BOOKS[book];
  useEffect(() => {
    if (!cycles.includes(cycle)) {
      setValue('cycle', cycles[0]!);
    }
  }, [cycle, cycles, setValue]);
  const whoMayUse = (name: BookName): string =>
    t(`rules.books.${name}.who`, figuresOf({ ...FEDERAL_RULES, book: name }));

  return (
    <>
      <Section title={t('rules.exemption')}>
        <RadioField
          name="exemption"
          label={t('rules.exemption')}
          choices={EXEMPTIONS.map(value => ({
            value,
            label: t(`exemptions.${value}.name`),
            detail: t(`exemptions.${value}.detail`),
          }))}
        />
        {exemption === 'eld_malfunction' && (
          <DateField
            name="malfunctionOn"
            label={t('malfunction.date')}
            hint={t('malfunction.dateHint')}
            latest={today}
          />
        )}
      </Section>
      <Section title={t('rules.hours')}>
        <ListField
          name="book"
          label={t('rules.book')}
          hint={whoMayUse(book)}
          choices={BOOK_NAMES.map(value => ({
            value,
            label: t(`rules.books.${value}.name`),
            detail: whoMayUse(value),
          }))}
        />
        <RadioField
          name="cycle"
          label={t('rules.cycle')}
          choices={cycles.map(value => ({
            value,
            label: t(
              'rules.cycleName',
              figuresOf({ ...FEDERAL_RULES, cycle: value }),
            ),
          }))}
        />
      </Section>
      <Section title={t('rules.specialWork')}>
        <CheckField
          name="shortRestart"
          label={t('rules.shortRestart', { restartHours: SHORT_RESTART })}
          hint={t('rules.shortRestartHint')}
        />
        <CheckField
          name="farmWork"
          label={t('duty.AG')}
          hint={t('rules.farmWorkHint')}
        />
      </Section>
    </>
  );
}
