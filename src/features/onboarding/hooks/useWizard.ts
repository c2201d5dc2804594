import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { OnboardingInput } from '../../../domain/edits/driver';
import { without } from '../../../domain/lists';
import { useHardwareBack } from '../../../shared/hooks/useHardwareBack';
import { useActions, useLogbook } from '../../../store/hooks';

const STEPS = [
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

/** Setup as far as it has come: the step, the checked answers, and what is typed on each step. */
export interface SetupProgress {
  step: number;
  answers: Answers;
  drafts: Record<string, unknown>;
}

export interface Wizard {
  steps: Step[];
  step: Step;
  answers: Answers;
  /** What was typed on each step, so that going back and forth loses nothing. */
  drafts: SetupProgress['drafts'];
  keepDraft(values: FieldValues): void;
  back: (() => void) | null;
  next(answers: Answers): void;
}

/** Keeps its progress in storage, so that closing the app loses no answer. */
export function useWizard(kept: SetupProgress | null): Wizard {
  const { keepDraft } = useActions();
  // A stored log already knows the past week.
  const [steps] = useState(
    without<Step>(
      STEPS,
      useLogbook(state => state.phase) === 'new' ? [] : ['firstDay'],
    ),
  );
  const [index, setIndex] = useState(kept?.step ?? 0);
  const [answers, setAnswers] = useState<Answers>(kept?.answers ?? {});
  const [drafts] = useState(kept?.drafts ?? {});
  useEffect(() => {
    if (index > 0) {
      void keepDraft('setup', { step: index, answers, drafts });
    }
  }, [answers, drafts, index, keepDraft]);
  const back = index > 0 ? (): void => setIndex(index - 1) : null;
  useHardwareBack(back);
  return {
    steps,
    step: steps[index]!,
    answers,
    drafts,
    keepDraft(values) {
      drafts[steps[index]!] = values;
      void keepDraft('setup', { step: index, answers, drafts });
    },
    back,
    next(given) {
      setAnswers({ ...answers, ...given });
      setIndex(index + 1);
    },
  };
}
