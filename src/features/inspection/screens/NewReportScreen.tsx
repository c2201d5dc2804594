import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../domain/formatNumber';
import { ITEM_CODES, type Report } from '../../../domain/report';
import { Note } from '../../../shared/components/AppText';
import { ListCard, Section } from '../../../shared/components/Card';
import { Row } from '../../../shared/components/Layout';
import { PendingScreen } from '../../../shared/components/Pending';
import type { RouteProps } from '../../../shared/constants/routes';
import { LocationField } from '../../../shared/forms/EntryFields';
import { FormScreen } from '../../../shared/forms/FormScreen';
import { DriverSignatureField } from '../../../shared/forms/SignatureField';
import { TextField } from '../../../shared/forms/TextField';
import { useToday } from '../../../store/hooks';
import {
  reportPrefill,
  type ReportPrefill,
} from '../../../store/queries/vehicleQueries';
import { useQuery } from '../../../store/useQuery';
import { DefectCards } from '../components/DefectCard';
import { ItemField } from '../components/ItemField';
import { VehicleField } from '../components/VehicleField';
import { useReportForm } from '../hooks/useReportForm';

function ReportForm({
  kind,
  prefill,
}: {
  kind: Report['kind'];
  prefill: ReportPrefill;
}): ReactElement {
  const { t } = useTranslation();
  const { earlier, lastOdometer, ...form } = useReportForm(kind, prefill);
  const odometerHint =
    lastOdometer === undefined
      ? undefined
      : t('inspection.lastOdometer', { miles: formatNumber(lastOdometer) });
  return (
    <FormScreen
      {...form}
      title={t(`inspection.new.${kind}`)}
      saveLabel={t('signature.signAndSave')}
    >
      <Section title={t('inspection.vehicle')}>
        <VehicleField />
        <Row align="flex-start">
          <TextField
            name="odometer"
            label={t('entry.odometer')}
            hint={odometerHint}
            holds="digits"
            fill
          />
          <TextField
            name="trailer"
            label={t('details.trailers')}
            placeholder={t('common.optional')}
            holds="code"
            fill
          />
        </Row>
        <LocationField />
      </Section>
      {earlier.length > 0 && (
        <Section title={t('inspection.lastReported')}>
          <DefectCards defects={earlier} />
        </Section>
      )}
      <Section title={t('inspection.checklist')}>
        <ListCard>
          {ITEM_CODES.map((code, index) => (
            <ItemField
              key={code}
              code={code}
              index={index}
              stillOpen={earlier.some(
                defect => defect.code === code && !defect.correction,
              )}
            />
          ))}
        </ListCard>
      </Section>
      {earlier.length > 0 && <Note>{t('inspection.signingReviews')}</Note>}
      <DriverSignatureField />
    </FormScreen>
  );
}

export function NewReportScreen({
  route,
}: RouteProps<'NewReport'>): ReactElement {
  const { t } = useTranslation();
  const { kind } = route.params;
  const query = useQuery(reportPrefill, useToday());
  return query.data ? (
    <ReportForm kind={kind} prefill={query.data} />
  ) : (
    <PendingScreen title={t(`inspection.new.${kind}`)} query={query} />
  );
}
