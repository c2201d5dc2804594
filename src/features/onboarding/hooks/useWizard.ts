import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { OnboardingInput } from '../../../domain/edits/driver';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';

export const STEPS = [
  'notice',
  'identity',
  'carrier',
  'rules',
  'vehicle',
  'firstDay',
  'reminders',
] as const;
type Step = (typeof STEPS)[number];
export type Answers = Partial<OnboardingInput>;

export interface Wizard {
  step: Step;
  answers: Answers;
  /** What was typed on each step, so that going back and forth loses nothing. */
  drafts: Map<Step, FieldValues>;
  back: (() => void) | null;
  next(answers: Answers): void;
}

export function useWizard(): Wizard {
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState<Answers>({});
  const [drafts] = useState(() => new Map<Step, FieldValues>());
  const back = index > 0 ? (): void => setIndex(index - 1) : null;
  useHardwareBack(back);
  return {
    step: STEPS[index]!,
    answers,
    drafts,
    back,
    next(given) {
      setAnswers({ ...answers, ...given });
      setIndex(index + 1);
    },
  };
}
