import {
  useEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../shared/components/Button';
import { Screen } from '../../../shared/components/Screen';
import { useZodForm } from '../../../shared/forms/useZodForm';
import type { Answers, Wizard } from '../hooks/useWizard';
import { StepDots } from './StepDots';

interface WizardPageProps {
  wizard: Wizard;
  footer: ReactNode;
  onSkip?(): void;
}

export function WizardPage({
  wizard,
  footer,
  onSkip,
  children,
}: PropsWithChildren<WizardPageProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(`onboarding.titles.${wizard.step}`)}
      onBack={wizard.back}
      headerAction={
        onSkip && (
          <Button kind="quiet" label={t('common.skip')} onPress={onSkip} />
        )
      }
      footer={footer}
    >
      <StepDots
        current={wizard.steps.indexOf(wizard.step)}
        count={wizard.steps.length}
      />
      {children}
    </Screen>
  );
}

interface WizardStepProps<Typed, Clean> {
  wizard: Wizard;
  schema: z.ZodType<Clean, Typed>;
  blank: NoInfer<Typed>;
  answer(values: Clean): Answers;
  /** The answer that skipping gives. With none, the step can't be skipped. */
  skipped?: Answers;
}

export function WizardStep<Typed extends FieldValues, Clean>({
  wizard,
  schema,
  blank,
  answer,
  skipped,
  children,
}: PropsWithChildren<WizardStepProps<Typed, Clean>>): ReactElement {
  const { t } = useTranslation();
  const { drafts, step, keepDraft } = wizard;
  const form = useZodForm(schema, (drafts[step] as Typed | undefined) ?? blank);
  const { watch } = form;
  useEffect(() => watch(keepDraft).unsubscribe, [keepDraft, watch]);
  const next = form.handleSubmit(values => wizard.next(answer(values)));
  return (
    <WizardPage
      wizard={wizard}
      onSkip={skipped && (() => wizard.next(skipped))}
      footer={<Button label={t('onboarding.next')} onPress={next} />}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </WizardPage>
  );
}
