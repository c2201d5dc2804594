import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  addDays,
  addMonths,
  countDates,
  earlierOf,
  laterOf,
  monthStart,
} from '../../../domain/time';
import { Chip } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Layout';
import { CheckField } from '../../../shared/forms/ChoiceFields';
import { FormSheet } from '../../../shared/forms/FormSheet';
import { DateField } from '../../../shared/forms/PickerFields';
import { problem, reject } from '../../../shared/forms/schemas';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useDriver, useToday } from '../../../store/hooks';
import { firstLoggedDate } from '../../../store/queries/dateRangeQueries';
import { useQuery } from '../../../store/useQuery';
import { LONGEST_EXPORT_DAYS } from '../utils/exportFiles';

const rangeSchema = z
  .object({ first: z.string(), last: z.string(), summaryAlone: z.boolean() })
  .transform((range, context) => {
    const days = countDates(range.first, range.last);
    if (days === 0) {
      return reject(context, problem('lastBeforeFirst'), 'last');
    }
    return days > LONGEST_EXPORT_DAYS
      ? reject(context, problem('rangeTooLong'), 'last')
      : range;
  });

export type ChosenRange = z.infer<typeof rangeSchema>;

interface RangeSheetProps {
  chosen: ChosenRange;
  onChoose(range: ChosenRange): void;
  onClose(): void;
}

export function RangeSheet({
  chosen,
  onChoose,
  onClose,
}: RangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const form = useZodForm(rangeSchema, chosen);
  const isLocal = useDriver().profile.exemption === 'short_haul';
  const [firstPriorDate] = Object.keys(
    useDriver().priorHours?.minutesWorked ?? {},
  ).sort();
  const firstLogged = useQuery(firstLoggedDate).data;
  const began = firstPriorDate ?? firstLogged ?? today;
  const thisMonth = monthStart(today);
  const presets = [
    { name: 'thisMonth', first: thisMonth, last: today },
    {
      name: 'lastMonth',
      first: addMonths(thisMonth, -1),
      last: addDays(thisMonth, -1),
    },
    {
      name: 'sixMonths',
      first: laterOf(addMonths(today, -6), earlierOf(began, today)),
      last: today,
    },
  ] as const;

  return (
    <FormSheet
      title={t('export.range')}
      form={form}
      onSave={async range => onChoose(range)}
      saveLabel={t('export.useRange')}
      onClose={onClose}
    >
      <Row wrap>
        {presets.map(({ name, ...range }) => (
          <Chip
            key={name}
            label={t(`export.${name}`)}
            onPress={() => form.reset({ ...form.getValues(), ...range })}
          />
        ))}
      </Row>
      <DateField name="first" label={t('export.first')} latest={today} />
      <DateField name="last" label={t('export.last')} latest={today} />
      <CheckField
        name="summaryAlone"
        label={t(isLocal ? 'export.timeSheetAlone' : 'export.summaryAlone')}
      />
    </FormSheet>
  );
}
