import type { PropsWithChildren, ReactElement } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { Sheet, type SheetProps } from '../components/Sheet';
import { useAskToDiscard, useSaveOnce, type FormProps } from './useZodForm';

/** A form in a sheet. It closes once saved, and asks before losing anything. */
export function FormSheet<Typed extends FieldValues, Clean>({
  title,
  leading,
  onClose,
  children,
  ...props
}: PropsWithChildren<FormProps<Typed, Clean> & SheetProps>): ReactElement {
  const { t } = useTranslation();
  const askToDiscard = useAskToDiscard();
  const { save, busy } = useSaveOnce(props, onClose);
  const { isDirty } = props.form.formState;

  async function close(): Promise<void> {
    if (!isDirty || (await askToDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      leading={leading}
      onClose={close}
      footer={
        <Button
          label={props.saveLabel ?? t('common.save')}
          onPress={save}
          busy={busy}
        />
      }
    >
      <FormProvider {...props.form}>{children}</FormProvider>
    </Sheet>
  );
}
