import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Defect } from '../../../domain/defects';
import { describeOrigin } from '../../../i18n/describeDefect';
import { AppText, Note } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Layout';
import type { StackParams } from '../../../shared/constants/routes';
import { useFormat } from '../../../shared/hooks/useFormat';

/** A defect and what was done about it. The children are what goes with it. */
export function DefectCard({
  defect,
  children,
}: PropsWithChildren<{ defect: Defect }>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { code, note, correction } = defect;
  const name = t(`inspection.items.${code}`);
  return (
    <Card role="group" aria-label={name} tone={correction ? undefined : 'over'}>
      <Column>
        <AppText variant="strong">{name}</AppText>
        <AppText>{note}</AppText>
        <Note>{describeOrigin(defect, t)}</Note>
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

const CARDS_AT_ONCE = 10;

/** Draws more of a long list only on request. */
export function DefectCards({ defects }: { defects: Defect[] }): ReactElement {
  const { t } = useTranslation();
  const [most, setMost] = useState(CARDS_AT_ONCE);
  return (
    <>
      {defects.slice(0, most).map(defect => (
        <DefectCard key={defect.report.id + defect.code} defect={defect} />
      ))}
      {defects.length > most && (
        <Button
          kind="secondary"
          label={t('inspection.moreDefects', { more: defects.length - most })}
          onPress={() => setMost(most * 2)}
        />
      )}
    </>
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
