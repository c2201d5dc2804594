import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useSingleAttempt } from '../hooks/useAttempt';
import { useConfirmLoss } from '../hooks/useConfirmLoss';

export type ZodForm<Typed extends FieldValues, Clean> = UseFormReturn<
  Typed,
  unknown,
  Clean
>;

export function useZodForm<Typed extends FieldValues, Clean>(
  schema: z.ZodType<Clean, Typed>,
  defaults: NoInfer<Typed>,
): ZodForm<Typed, Clean> {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: defaults as DefaultValues<Typed>,
    // Focusing would raise the keyboard over the message; it is scrolled to instead.
    shouldFocusError: false,
  });
  // An error can come from two fields together, so a change to any field checks it again.
  const { watch, trigger } = form;
  const faulty = Object.keys(form.formState.errors).join();
  useEffect(
    () =>
      faulty
        ? watch(() => trigger(faulty.split(',') as Path<Typed>[])).unsubscribe
        : undefined,
    [faulty, trigger, watch],
  );
  return form;
}

export interface FormProps<Typed extends FieldValues, Clean> {
  form: ZodForm<Typed, Clean>;
  /** Resolving to "stay" keeps the form open, as when a question got a no. */
  onSave(values: Clean): Promise<unknown>;
  saveLabel?: string;
}

/** Checks and saves a form once: after a save, further taps do nothing. */
export function useSaveOnce<Typed extends FieldValues, Clean>(
  { form, onSave }: FormProps<Typed, Clean>,
  onSaved: () => void,
): { save(): void; busy: boolean } {
  const { attempt, busy } = useSingleAttempt();
  const saved = useRef(false);
  const checkAndSave = form.handleSubmit(async values => {
    if (!saved.current && (await onSave(values)) !== 'stay') {
      saved.current = true;
      onSaved();
    }
  });
  return { save: () => attempt(checkAndSave), busy };
}

export function useAskToDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirmLoss = useConfirmLoss();
  return () =>
    confirmLoss({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
    });
}
