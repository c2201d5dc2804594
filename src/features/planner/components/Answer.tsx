import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { lengthOf } from '../../../domain/hours/stretches';
import { sum } from '../../../domain/lists';
import type { Plan } from '../../../domain/plan/plan';
import { formatDuration, type Minute } from '../../../domain/time';
import { AppText, Note } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { SPACE, type ColorName } from '../../../shared/constants/tokens';
import { useWhen } from '../../../shared/hooks/useFormat';
import { useSpokenOnChange } from '../../../shared/hooks/useSpokenOnChange';

interface AnswerProps {
  plan: Plan | null;
  deadline?: Minute;
  /** Shown while there is no plan. */
  prompt: string;
}

/** Whether the driver makes it, in one sentence, and what costs them most time. */
export function Answer({ plan, deadline, prompt }: AnswerProps): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();

  function answer({ arrival, steps }: Plan): {
    tone: ColorName;
    sentence: string;
    why: string;
  } {
    const spare = (deadline ?? arrival) - arrival;
    const stops = steps
      .filter(({ cause }) => cause)
      .sort((a, b) => lengthOf(b) - lengthOf(a));
    const lateAnyway = -spare > sum(stops.map(lengthOf));
    const verdict =
      deadline === undefined ? 'arrive' : spare >= 0 ? 'yes' : 'no';
    const cause = !lateAnyway && stops[0]?.cause;
    return {
      tone: ({ arrive: 'hairline', yes: 'fine', no: 'near' } as const)[verdict],
      sentence: t(`plan.answers.${verdict}`, {
        time: when(arrival),
        margin: formatDuration(Math.abs(spare)),
      }),
      why: cause
        ? t(spare < 0 ? 'plan.cause' : 'plan.longestStop', {
            limit: t(`plan.limits.${cause}`),
          })
        : t(lateAnyway ? 'plan.lateAnyway' : 'plan.noStop'),
    };
  }

  const { tone, sentence, why } = plan
    ? answer(plan)
    : { tone: undefined, sentence: '', why: prompt };
  useSpokenOnChange(sentence);
  return (
    <Card featured tone={tone} testID="plan-answer" style={styles.answer}>
      {!!sentence && (
        <AppText variant="title" room="fixed">
          {sentence}
        </AppText>
      )}
      <Note room="tight">{why}</Note>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Its height is steady, so that the fields don't move under the driver's thumb.
  answer: {
    minHeight: 88,
    justifyContent: 'center',
    gap: 0,
    marginHorizontal: SPACE.md,
    marginBottom: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
});
