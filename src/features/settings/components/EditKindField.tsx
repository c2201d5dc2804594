import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { EDIT_KINDS, type EditKind } from '../../../domain/edits/driver';
import { Section } from '../../../shared/components/Card';
import { RadioField } from '../../../shared/forms/ChoiceFields';
import { problem, reject } from '../../../shared/forms/schemas';

/** Adds the question to a form's schema. It needs an answer only if `asks`. */
export function withEditKind<Typed extends FieldValues, Clean extends object>(
  schema: z.ZodType<Clean, Typed>,
  asks: (values: Clean) => boolean,
): z.ZodType<Clean & { editKind: EditKind }, Typed & { editKind: string }> {
  return z
    .intersection(schema, z.object({ editKind: z.string() }))
    .transform((values, context) => {
      const editKind = EDIT_KINDS.find(kind => kind === values.editKind);
      return editKind || !asks(values)
        ? { ...values, editKind: editKind ?? 'fromNow' }
        : reject(context, problem('chooseOne'), 'editKind');
    });
}

export function EditKindField(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('editKind.question')}>
      <RadioField
        name="editKind"
        label={t('editKind.question')}
        choices={EDIT_KINDS.map(value => ({
          value,
          label: t(`editKind.${value}.name`),
          detail: t(`editKind.${value}.detail`),
        }))}
      />
    </Section>
  );
}
