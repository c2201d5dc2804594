import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dateAt, plainCalendar } from '../../../domain/calendar';
import { minuteOf } from '../../../domain/time';
import { ListCard } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { useAttempt } from '../../../shared/hooks/useAttempt';
import { useConfirmLoss } from '../../../shared/hooks/useConfirmLoss';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useActions, useFeedback, useLogbook } from '../../../store/hooks';

/** The way back to the logbook that a restore replaced. Shows only while one is kept. */
export function SwitchBack(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const calendar =
    useLogbook(state => state.recent?.driver.profile) ?? plainCalendar('UTC');
  const { setAsideAt, switchLogbooks } = useActions();
  const [attempt, confirmLoss] = [useAttempt(), useConfirmLoss()];
  const showToast = useFeedback(state => state.showToast);
  const revision = useLogbook(state => state.revision);
  const [at, setAt] = useState<string | null>(null);
  useEffect(() => {
    void setAsideAt().then(setAt);
  }, [revision, setAsideAt]);

  async function switchBack(): Promise<void> {
    if (
      await confirmLoss({
        title: t('switchBack.question'),
        message: t('switchBack.message'),
        confirmLabel: t('switchBack.confirm'),
      })
    ) {
      await switchLogbooks();
      showToast({ message: t('switchBack.done') });
    }
  }

  return at === null ? null : (
    <ListCard>
      <ListRow
        icon="swap-horizontal"
        title={t('switchBack.title')}
        detail={t('switchBack.detail', {
          date: format.fullDate(dateAt(calendar, minuteOf(at))),
        })}
        onPress={() => attempt(switchBack)}
      />
    </ListCard>
  );
}
