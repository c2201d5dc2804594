import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  defectsOf,
  soundItems,
  type SignedReport,
} from '../../../domain/defects';
import { formatNumber } from '../../../domain/formatNumber';
import type { Report } from '../../../domain/report';
import { AppText } from '../../../shared/components/AppText';
import { Card, Fact, Section } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Layout';
import { SignatureImage } from '../../../shared/components/SignatureImage';
import { CorrectButton, DefectCard, DefectCards } from './DefectCard';
import { ReportStatus } from './ReportRow';

function ReportFacts({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { unit, carrier, driverName } = report.signedUnder;
  return (
    <Card>
      <Row>
        <ReportStatus report={report} />
      </Row>
      {report.voided && (
        <Fact label={t('voiding.reason')} value={report.voided.reason} />
      )}
      <Row align="flex-start">
        <Fact fill label={t('details.trucks')} value={unit} />
        <Fact fill label={t('details.trailers')} value={report.trailer} />
      </Row>
      <Row align="flex-start">
        <Fact
          fill
          label={t('entry.odometer')}
          value={formatNumber(report.odometer)}
        />
        <Fact fill label={t('entry.location')} value={report.location} />
      </Row>
      <Row align="flex-start">
        <Fact fill label={t('profile.driver')} value={driverName} />
        <Fact fill label={t('carrier.section')} value={carrier.name} />
      </Row>
    </Card>
  );
}

export function ReportDetails({
  signed,
  readOnly,
}: {
  signed: SignedReport;
  readOnly?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { report, earlier, driverSignature, correctionSignatures } = signed;
  const sound = soundItems(signed);
  return (
    <>
      <ReportFacts report={report} />
      {defectsOf(report).map(defect => (
        <DefectCard key={defect.code} defect={defect}>
          {defect.correction ? (
            <SignatureImage
              png={correctionSignatures[defect.code]}
              signer={defect.correction.correctedBy}
            />
          ) : (
            !readOnly && <CorrectButton defect={defect} />
          )}
        </DefectCard>
      ))}
      {earlier.length > 0 && (
        <Section title={t('inspection.asItStood')}>
          <DefectCards defects={earlier} />
        </Section>
      )}
      {sound.length > 0 && (
        <Section title={t('inspection.noDefect')}>
          <Card>
            {sound.map(code => (
              <Row key={code}>
                <Icon name="check" size={18} color="fine" />
                <AppText variant="small" fill>
                  {t(`inspection.items.${code}`)}
                </AppText>
              </Row>
            ))}
          </Card>
        </Section>
      )}
      <Section title={t('signature.driver')}>
        <SignatureImage
          png={driverSignature}
          signer={report.signedUnder.driverName}
        />
      </Section>
    </>
  );
}
