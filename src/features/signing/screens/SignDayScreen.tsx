import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { freshPage, type DayPage } from '../../../domain/day/dayPage';
import { correctionsSince } from '../../../domain/day/pageFacts';
import type { Duty } from '../../../domain/duty';
import { obstacleToSigning } from '../../../domain/edits/days';
import { isLocked } from '../../../domain/entitlement';
import { AppText, Note } from '../../../shared/components/AppText';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Section } from '../../../shared/components/Card';
import { PendingScreen } from '../../../shared/components/Pending';
import { Screen } from '../../../shared/components/Screen';
import { SignatureImage } from '../../../shared/components/SignatureImage';
import type { RouteProps } from '../../../shared/constants/routes';
import { useDay } from '../../../shared/hooks/useDay';
import { useFormat, useWhen } from '../../../shared/hooks/useFormat';
import { useHasPro, useToday } from '../../../store/hooks';
import { StatusSheet } from '../../status';
import { ProNotice } from '../../subscription';
import { DaySummary } from '../components/DaySummary';
import { EndShiftFirst } from '../components/EndShiftFirst';
import { Findings } from '../components/Findings';
import { SigningForm } from '../components/SigningForm';
import { useSignDays } from '../hooks/useSignDays';

export function SignDayScreen(props: RouteProps<'SignDay'>): ReactElement {
  return <DayToSign key={props.route.params.date} {...props} />;
}

function DayToSign({ route, navigation }: RouteProps<'SignDay'>): ReactElement {
  const { date, among = [date] } = route.params;
  const position = among.indexOf(date) + 1;
  const next = among[position];
  const fullDate = useFormat().fullDate(date);
  const { t } = useTranslation();
  const when = useWhen();
  const [today, pro] = [useToday(), useHasPro()];
  const signDays = useSignDays();
  const [signingAgain, setSigningAgain] = useState(false);
  const [endingWith, setEndingWith] = useState<Duty | null>(null);
  const heading = {
    title: t('certify.title'),
    subtitle:
      among.length > 1
        ? `${fullDate} · ${t('common.nthOf', {
            position,
            total: among.length,
          })}`
        : fullDate,
    headerAction: !!next && (
      <Button
        kind="quiet"
        label={t('common.skip')}
        onPress={() => navigation.setParams({ date: next })}
      />
    ),
  };

  async function signAndGoOn(
    seen: DayPage,
    drawn: string,
  ): Promise<'stay' | void> {
    await signDays([seen], drawn);
    if (next) {
      navigation.setParams({ date: next });
      return 'stay';
    }
  }
  const query = useDay(date);
  if (!query.data) {
    return <PendingScreen title={heading.title} query={query} />;
  }
  const { page: stored, log, now, signature } = query.data;
  const page = stored.signedAt === null ? stored : freshPage(log, date, now);
  const locked = isLocked(page, today, pro);

  if (stored.signedAt !== null && !signingAgain) {
    const corrections = correctionsSince(stored, page).join(', ');
    return (
      <Screen {...heading}>
        <Banner
          icon="check-decagram"
          tone="good"
          message={t('certify.signedAt', { time: when(stored.signedAt) })}
        />
        {!!corrections && !locked && (
          <Banner
            icon="draw-pen"
            tone="warning"
            message={t('signAgain.corrected', { corrections })}
            action={{
              label: t('signAgain.go'),
              onPress: () => setSigningAgain(true),
            }}
          />
        )}
        <DaySummary page={stored} />
        <Section title={t('certify.section')}>
          <AppText variant="strong">{t('certify.statement')}</AppText>
          <SignatureImage
            png={signature}
            signer={stored.letterhead.driverName}
          />
          <Note>{t('certify.changeClears')}</Note>
        </Section>
      </Screen>
    );
  }

  const summary = (
    <>
      <DaySummary page={page} />
      <Findings day={{ ...query.data, page }} />
    </>
  );
  const obstacle = obstacleToSigning(log, page, now);
  if (!obstacle && !locked) {
    return (
      <SigningForm {...heading} onSign={drawn => signAndGoOn(page, drawn)}>
        {summary}
      </SigningForm>
    );
  }
  const reason =
    obstacle === 'stillWorking' ? (
      <EndShiftFirst onChoose={setEndingWith} />
    ) : (
      obstacle && <Note>{t(`refusals.${obstacle}`)}</Note>
    );
  return (
    <Screen {...heading} footer={reason ?? <ProNotice feature="olderDays" />}>
      {summary}
      {endingWith && (
        <StatusSheet duty={endingWith} onClose={() => setEndingWith(null)} />
      )}
    </Screen>
  );
}
