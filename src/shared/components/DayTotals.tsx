import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Totals } from '../../domain/day/segments';
import { STATUSES } from '../../domain/records';
import { formatDuration } from '../../domain/time';
import { DUTY_LOOK } from '../constants/dutyLook';
import { useFormat } from '../hooks/useFormat';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

/** The hours on each of the four lines. */
export function DayTotals({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const { inWords } = useFormat();
  return (
    <Row gap="none">
      {STATUSES.map(line => (
        <Column
          key={line}
          accessible
          role="group"
          aria-label={`${t(`duty.${line}`)}: ${inWords(totals[line])}`}
          fill
        >
          <AppText
            variant="caption"
            color={DUTY_LOOK[line].color}
            room="fixed"
            centered
          >
            {t(`duty.${line}`)}
          </AppText>
          <AppText
            testID={`total-${line}`}
            variant="strong"
            room="tight"
            centered
          >
            {formatDuration(totals[line])}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}
