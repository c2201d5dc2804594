import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openDefectsOf } from '../../../domain/report';
import { Section } from '../../../shared/components/Card';
import { useLogbook } from '../../../store/hooks';
import { CorrectButton, DefectCard } from './DefectCard';

export function OpenDefects(): ReactElement | null {
  const { t } = useTranslation();
  const reports = useLogbook(state => state.openReports);
  if (reports.length === 0) {
    return null;
  }
  return (
    <Section title={t('inspection.openDefects')}>
      {reports.flatMap(report =>
        openDefectsOf(report).map(defect => (
          <DefectCard
            key={report.id + defect.code}
            defect={defect}
            unit={report.signedUnder.unit}
          >
            <CorrectButton report={report} itemCode={defect.code} />
          </DefectCard>
        )),
      )}
    </Section>
  );
}
