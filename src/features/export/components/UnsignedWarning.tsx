import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useFirstUnlockedDate } from '../../../store/hooks';
import { signedPriorHours } from '../../../store/queries/dayQueries';
import { unsignedDates } from '../../../store/queries/signingQueries';
import { useQuery } from '../../../store/useQuery';
import type { ExportRequest } from '../utils/exportFiles';

export function UnsignedWarning({
  request: { first, last, only },
}: {
  request: ExportRequest;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useNavigation();
  const unlockedFrom = useFirstUnlockedDate();
  const dates = (useQuery(unsignedDates, first, last).data ?? []).filter(
    each => !only || only.includes(each),
  );
  const priorHours = useQuery(signedPriorHours).data;
  const priorUnsigned =
    priorHours?.signedAt === null &&
    priorHours.days.some(day => day.date >= first && day.date <= last);
  if (dates.length === 0 && !priorUnsigned) {
    return null;
  }
  const among = dates.filter(each => each >= unlockedFrom);
  const [date] = among;
  const unsigned = [
    priorUnsigned && t('priorHours.title'),
    format.dates(dates),
  ].filter(Boolean);
  const onPress = (): void =>
    priorUnsigned
      ? navigate('SignPriorHours')
      : navigate('SignDay', { date: date!, among });
  return (
    <Banner
      icon="alert-outline"
      tone="warning"
      message={t('export.uncertified', { dates: unsigned.join('; ') })}
      action={
        priorUnsigned || date
          ? { label: t('certify.title'), onPress }
          : undefined
      }
    />
  );
}
