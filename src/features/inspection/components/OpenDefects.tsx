import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openDefectsOf } from '../../../domain/report';
import { Banner } from '../../../shared/components/Banner';
import { Section } from '../../../shared/components/Card';
import { useLogbook } from '../../../store/hooks';
import { useOpenDefectCount } from '../hooks/useOpenDefectCount';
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

export function OpenDefectsNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useOpenDefectCount();
  return count > 0 ? (
    <Banner
      icon="wrench-outline"
      tone="danger"
      message={t('inspection.openCount', { count })}
      action={{
        label: t('common.view'),
        onPress: () => navigation.navigate('Home', { screen: 'Inspection' }),
      }}
    />
  ) : null;
}
