import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatTime } from '../../../domain/calendar';
import type { Report } from '../../../domain/report';
import { minuteOf } from '../../../domain/time';
import { AppText, Note } from '../../../shared/components/AppText';
import { useCardSurface } from '../../../shared/components/Card';
import { Pill } from '../../../shared/components/Chip';
import { Row } from '../../../shared/components/Layout';
import { Tappable } from '../../../shared/components/Tappable';
import { SPACE } from '../../../shared/constants/tokens';
import { useFormat } from '../../../shared/hooks/useFormat';

const STATUS_LOOK = {
  no_defects: { icon: 'check', color: 'fine' },
  defects_open: { icon: 'alert-octagon', color: 'overText' },
  corrected: { icon: 'wrench-check-outline', color: 'accentText' },
} as const;

export function ReportStatus({
  report: { status, voided },
}: {
  report: Report;
}): ReactElement {
  const { t } = useTranslation();
  return voided ? (
    <Pill icon="cancel" color="secondary" label={t('voiding.mark')} />
  ) : (
    <Pill {...STATUS_LOOK[status]} label={t(`inspection.statuses.${status}`)} />
  );
}

function PlainReportRow({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {
    id,
    at,
    kind,
    signedUnder: { date, homeTz, unit },
  } = report;
  return (
    <Tappable
      onPress={() => navigation.navigate('Report', { id, at })}
      style={[useCardSurface(), styles.row]}
    >
      <Row wrap style={styles.heading}>
        <AppText variant="strong">{t(`inspection.kinds.${kind}`)}</AppText>
        <ReportStatus report={report} />
      </Row>
      <Note>
        {[
          format.fullDate(date),
          formatTime(homeTz, minuteOf(at)),
          t('vehicles.unitNamed', { unit }),
        ].join(' · ')}
      </Note>
    </Tappable>
  );
}

export const ReportRow = memo(PlainReportRow);

const styles = StyleSheet.create({
  row: { gap: SPACE.xs, paddingHorizontal: SPACE.md, paddingVertical: 12 },
  heading: { justifyContent: 'space-between' },
});
