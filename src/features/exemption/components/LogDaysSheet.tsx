import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PAPER_ALLOWANCE } from '../../../domain/hours/ruleBooks';
import { comesBackOn } from '../../../domain/hours/shortHaul';
import type { LogDate } from '../../../domain/time';
import { Note } from '../../../shared/components/AppText';
import { ListCard } from '../../../shared/components/Card';
import { ListRow } from '../../../shared/components/ListRow';
import { Sheet } from '../../../shared/components/Sheet';
import { useFormat } from '../../../shared/hooks/useFormat';

interface LogDaysSheetProps {
  counted: LogDate[];
  unanswered: LogDate[];
  onClose(): void;
}

export function LogDaysSheet({
  counted,
  unanswered,
  onClose,
}: LogDaysSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const row = (date: LogDate, detail: string): ReactElement => (
    <ListRow
      key={date}
      title={format.date(date)}
      detail={detail}
      onPress={() => {
        onClose();
        navigate('Timeline', { date });
      }}
    />
  );
  return (
    <Sheet title={t('logDays.title', PAPER_ALLOWANCE)} onClose={onClose}>
      <Note>{t('logDays.about', PAPER_ALLOWANCE)}</Note>
      <ListCard>
        {counted.map(date =>
          row(
            date,
            t('logDays.back', { date: format.date(comesBackOn(date)) }),
          ),
        )}
        {unanswered.map(date => row(date, t('logDays.unanswered')))}
      </ListCard>
    </Sheet>
  );
}
