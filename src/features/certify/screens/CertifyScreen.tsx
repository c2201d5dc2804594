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
import type { RouteProps } from '../../../shared/types/navigation';
import { DaySummary } from '../components/DaySummary';
import { EndShiftFirst } from '../components/EndShiftFirst';
import { Findings } from '../components/Findings';
import { SigningForm } from '../components/SigningForm';

export function CertifyScreen({ route }: RouteProps<'Certify'>): ReactElement {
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
  const { sheet, log, now, signature } = day;

  if (sheet.certifiedAt !== null) {
    return (
      <Screen {...heading}>
        <Banner
          icon="check-decagram"
          tone="good"
          message={t('certify.signedAt', { time: when(sheet.certifiedAt) })}
        />
        <DaySummary sheet={sheet} />
        <Section title={t('certify.section')}>
          <AppText variant="strong">{t('certify.statement')}</AppText>
          <SignatureImage
            png={signature}
            signer={sheet.letterhead.driverName}
          />
          <Note>{t('certify.changeClears')}</Note>
        </Section>
      </Screen>
    );
  }

  const summary = (
    <>
      <DaySummary sheet={sheet} />
      <Findings day={day} />
    </>
  );
  const obstacle = obstacleToSigning(log, sheet, now);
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
    <SigningForm {...heading} sheets={[sheet]}>
      {summary}
    </SigningForm>
  );
}
