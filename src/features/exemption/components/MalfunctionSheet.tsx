import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { documentOf } from '../../../documents/document';
import { malfunctionNotice } from '../../../documents/malfunctionNotice';
import { MALFUNCTION, ROADSIDE_DAYS } from '../../../domain/hours/ruleBooks';
import {
  addDays,
  isoOf,
  lastDays,
  minuteOf,
  type LogDate,
} from '../../../domain/time';
import { currentVehicle } from '../../../domain/trip';
import { useServices } from '../../../services/ServicesContext';
import { AppText, Note } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Sheet } from '../../../shared/components/Sheet';
import { useSingleAttempt } from '../../../shared/hooks/useAttempt';
import { useTodayPage } from '../../../shared/hooks/useDay';
import { useFormat, useWhen } from '../../../shared/hooks/useFormat';
import {
  useActions,
  useDriver,
  useHasPro,
  useHasTrialLeft,
  useReadNow,
} from '../../../store/hooks';

interface MalfunctionSheetProps {
  on: LogDate;
  sharedAt?: string;
  onClose(): void;
}

/** What 49 CFR 395.34 asks of a driver whose ELD has failed. */
export function MalfunctionSheet({
  on,
  sharedAt,
  onClose,
}: MalfunctionSheetProps): ReactElement {
  const { t } = useTranslation();
  const [format, when] = [useFormat(), useWhen()];
  const { navigate } = useNavigation();
  const { pdf, sharing } = useServices();
  const { savePreferences } = useActions();
  const { attempt, busy } = useSingleAttempt();
  const [driver, now, pro] = [useDriver(), useReadNow(), useHasPro()];
  const hasTrial = useHasTrialLeft();
  const { letterhead, date: today } = useTodayPage();

  async function shareNotice(): Promise<void> {
    const name = `Fourline-ELD-malfunction-${on}`;
    const notice = malfunctionNotice(
      letterhead,
      on,
      currentVehicle(driver)?.unit ?? '',
      now(),
    );
    const file = await pdf.print(documentOf(name, [notice]), `${name}.pdf`);
    if ((await sharing.share([file], t('malfunction.title'))) === 'shared') {
      await savePreferences(() => ({
        malfunction: { on, noticeSharedAt: isoOf(now()) },
      }));
    }
  }

  function fillIn(): void {
    onClose();
    navigate('FillIn', lastDays(ROADSIDE_DAYS, today));
  }

  return (
    <Sheet title={t('malfunction.title')} onClose={onClose}>
      <Card>
        <AppText variant="strong">{t('malfunction.tell')}</AppText>
        <Note>
          {sharedAt
            ? t('malfunction.shared', { time: when(minuteOf(sharedAt)) })
            : t('malfunction.tellHow')}
        </Note>
        <Button
          kind={sharedAt ? 'secondary' : 'primary'}
          label={t('malfunction.share')}
          busy={busy}
          onPress={() => attempt(shareNotice)}
        />
      </Card>
      <Card>
        <AppText variant="strong">{t('malfunction.rebuild')}</AppText>
        <Note>{t('malfunction.rebuildHow')}</Note>
        {!pro && (
          <Note color="accentText">
            {t(hasTrial ? 'malfunction.needsTrial' : 'malfunction.needsPro')}
          </Note>
        )}
        <Button
          kind={sharedAt ? 'primary' : 'secondary'}
          label={t('malfunction.fillIn')}
          onPress={fillIn}
        />
      </Card>
      <Note>
        {t('malfunction.repairBy', {
          date: format.date(addDays(on, MALFUNCTION.repairDays - 1)),
        })}
      </Note>
    </Sheet>
  );
}
