import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { openItemsOf, type Report } from '../../../domain/report';
import { Note } from '../../../shared/components/AppText';
import { FormSheet } from '../../../shared/forms/FormSheet';
import { LONGEST, requiredText } from '../../../shared/forms/schemas';
import { TextField } from '../../../shared/forms/TextField';
import { useZodForm } from '../../../shared/forms/useZodForm';
import { useActions } from '../../../store/hooks';

const voidSchema = z.object({ reason: requiredText(LONGEST.note) });

export function VoidSheet({
  report,
  onClose,
}: {
  report: Report;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { voidReport } = useActions();
  const form = useZodForm(voidSchema, { reason: '' });
  return (
    <FormSheet
      title={t('voiding.title')}
      form={form}
      saveLabel={t('voiding.confirm')}
      onSave={({ reason }) => voidReport(report, reason)}
      onClose={onClose}
    >
      <Note>{t('voiding.about')}</Note>
      {openItemsOf(report).length > 0 && (
        <Note>{t('voiding.defectsStay')}</Note>
      )}
      <TextField name="reason" label={t('voiding.reason')} />
    </FormSheet>
  );
}
