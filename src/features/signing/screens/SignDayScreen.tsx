import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { obstacleToSigning } from '../../../domain/edits/days';
import { AppText, Note } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Section } from '../../../shared/components/Card';
import { PendingScreen } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import { SignatureImage } from '../../../shared/components/SignatureImage';
import { useDay } from '../../../shared/hooks/useDay';
import { useFormat, useWhen } from '../../../shared/hooks/useFormat';
import type { RouteProps } from '../../../shared/constants/routes';
import { DaySummary } from '../components/DaySummary';
import { EndShiftFirst } from '../components/EndShiftFirst';
import { Findings } from '../components/Findings';
import { SigningForm } from '../components/SigningForm';

export function SignDayScreen({ route }: RouteProps<'SignDay'>): ReactElement {
  const { t } = useTranslation();
  const when = useWhen();
  const heading = {
    title: t('certify.title'),
    subtitle: useFormat().fullDate(route.params.date),
  };
  const query = useDay(route.params.date);
  const day = query.data;
  if (!day) {
    return <PendingScreen title={heading.title} query={query} />;
  }
  const { page, log, now, signature } = day;

  if (page.signedAt !== null) {
    return (
      <Screen {...heading}>
        <Banner
          icon="check-decagram"
          tone="good"
          message={t('certify.signedAt', { time: when(page.signedAt) })}
        />
        <DaySummary page={page} />
        <Section title={t('certify.section')}>
          <AppText variant="strong">{t('certify.statement')}</AppText>
          <SignatureImage png={signature} signer={page.letterhead.driverName} />
          <Note>{t('certify.changeClears')}</Note>
        </Section>
      </Screen>
    );
  }

  const summary = (
    <>
      <DaySummary page={page} />
      <Findings day={day} />
    </>
  );
  const obstacle = obstacleToSigning(log, page, now);
  if (obstacle) {
    const footer =
      obstacle === 'stillWorking' ? (
        <EndShiftFirst />
      ) : (
        <Note>{t(`refusals.${obstacle}`)}</Note>
      );
    return (
      <Screen {...heading} footer={footer}>
        {summary}
      </Screen>
    );
  }
  return (
    <SigningForm {...heading} pages={[page]}>
      {summary}
    </SigningForm>
  );
}
