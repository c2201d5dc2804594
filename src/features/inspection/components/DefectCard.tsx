import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Defect } from '../../../domain/report';
import { AppText, Note } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Layout';
import { useFormat } from '../../../shared/hooks/useFormat';
import type { StackParams } from '../../../shared/constants/routes';

/** A defect and what was done about it. The children are what goes with it. */
export function DefectCard({
  defect,
  unit,
  children,
}: PropsWithChildren<{ defect: Defect; unit?: string }>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { code, note, reportedOn, correction } = defect;
  const name = t(`inspection.items.${code}`);
  const origin = [
    unit && t('vehicles.unitNamed', { unit }),
    t('inspection.reportedOn', { date: format.fullDate(reportedOn) }),
  ];
  return (
    <Card role="group" aria-label={name} tone={correction ? undefined : 'over'}>
      <Column>
        <AppText variant="strong">{name}</AppText>
        <AppText>{note}</AppText>
        <Note>{origin.filter(Boolean).join(' · ')}</Note>
      </Column>
      <Row gap="xs" align="flex-start">
        <Icon
          name={correction ? 'check-circle-outline' : 'alert-octagon'}
          size={18}
          color={correction ? 'fine' : 'overText'}
        />
        <AppText
          variant="smallStrong"
          color={correction ? 'fine' : 'overText'}
          fill
        >
          {correction
            ? [
                t(`correction.outcomes.${correction.outcome}`),
                correction.correctedBy,
                format.fullDate(correction.correctedOn),
              ].join(' · ')
            : t('inspection.notCorrected')}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}

export function CorrectButton(params: StackParams['Correction']): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      kind="secondary"
      icon="wrench-check-outline"
      label={t('correction.title')}
      onPress={() => navigation.navigate('Correction', params)}
    />
  );
}
