import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { freshPriorHoursPage } from '../../../domain/day/priorHoursPage';
import { formatDuration } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { Card, Fact } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Layout';
import { useFormat, useWhen } from '../../../shared/hooks/useFormat';
import { useActions, useDriver, useFeedback } from '../../../store/hooks';
import { LetterheadCard } from '../components/LetterheadCard';
import { SigningForm } from '../components/SigningForm';

export function SignPriorHoursScreen(): ReactElement | null {
  const { t } = useTranslation();
  const [format, when] = [useFormat(), useWhen()];
  const { signPriorHours } = useActions();
  const showToast = useFeedback(state => state.showToast);
  const page = freshPriorHoursPage(useDriver());

  async function sign(signature: string): Promise<void> {
    await signPriorHours(signature);
    showToast({ message: t('priorHours.signed') });
  }

  return (
    page && (
      <SigningForm title={t('priorHours.title')} onSign={sign}>
        <Card>
          {page.days.map(({ date, minutes }) => (
            <Row key={date}>
              <AppText fill>{format.date(date)}</AppText>
              <AppText variant="strong">{formatDuration(minutes)}</AppText>
            </Row>
          ))}
          <Fact
            label={t('priorHours.relieved')}
            value={when(page.relievedAt)}
          />
        </Card>
        <LetterheadCard letterhead={page.letterhead} />
      </SigningForm>
    )
  );
}
