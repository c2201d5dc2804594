import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayPage } from '../../../domain/day/dayPage';
import { STATUSES } from '../../../domain/records';
import { formatDuration } from '../../../domain/time';
import { AppText } from '../../../shared/components/AppText';
import { DaySum } from '../../../shared/components/DaySum';
import { Column, Row } from '../../../shared/components/Layout';
import { DUTY_LOOK } from '../../../shared/constants/dutyLook';
import { SPACE } from '../../../shared/constants/tokens';
import { useFormat } from '../../../shared/hooks/useFormat';
import { COLUMN_WIDTH, HOUR_GUTTER } from '../utils/columns';

export function ColumnTotals({ page }: { page: DayPage }): ReactElement {
  const { t } = useTranslation();
  const { inWords } = useFormat();
  return (
    <Row gap="none" style={styles.totals}>
      {STATUSES.map(line => (
        <View
          key={line}
          accessible
          role="group"
          aria-label={`${t(`duty.${line}`)}: ${inWords(page.totals[line])}`}
          style={styles.total}
        >
          <AppText
            testID={`total-${line}`}
            variant="time"
            color={DUTY_LOOK[line].color}
            room="fixed"
            centered
          >
            {formatDuration(page.totals[line])}
          </AppText>
        </View>
      ))}
      <Column fill>
        <DaySum page={page} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  totals: { marginLeft: HOUR_GUTTER - SPACE.md },
  total: { width: COLUMN_WIDTH },
});
