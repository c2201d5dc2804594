import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hourMarks } from '../../../domain/calendar';
import type { DayPage } from '../../../domain/day/dayPage';
import { isDayOff, minutesWorked } from '../../../domain/day/pageFacts';
import { formatNumber } from '../../../domain/formatNumber';
import { isShortHaul, needsFullLog } from '../../../domain/hours/shortHaul';
import { formatDuration } from '../../../domain/time';
import { AppText, Note } from '../../../shared/components/AppText';
import { useCardSurface } from '../../../shared/components/Card';
import { Pill } from '../../../shared/components/Chip';
import { DayPlot } from '../../../shared/components/DayGraph';
import { Column, Row } from '../../../shared/components/Layout';
import { Tappable } from '../../../shared/components/Tappable';
import { SPACE } from '../../../shared/constants/tokens';
import { useFormat } from '../../../shared/hooks/useFormat';

const GRAPH = { width: 120, rowHeight: 9 };
export const LEAST_ROW_HEIGHT = 84;

function Marks({ page }: { page: DayPage }): ReactElement {
  const { t } = useTranslation();
  const { signedAt, isSent, shortHaul, violations } = page;
  return (
    <Row wrap gap="xs">
      {signedAt === null ? (
        <Pill icon="draw-pen" color="secondary" label={t('days.unsigned')} />
      ) : (
        <Pill icon="check-decagram" color="fine" label={t('days.signed')} />
      )}
      {isSent && (
        <Pill
          icon="send-check-outline"
          color="accentText"
          label={t('days.sent')}
        />
      )}
      {!needsFullLog(shortHaul) && (
        <Pill
          icon="map-marker-radius-outline"
          color="onDuty"
          label={t(
            isShortHaul(shortHaul) ? 'details.shortHaul' : 'days.unanswered',
          )}
        />
      )}
      {violations.length > 0 && (
        <Pill
          icon="alert-octagon"
          color="overText"
          label={t('days.violations', { count: violations.length })}
        />
      )}
    </Row>
  );
}

export function DayRow({
  page,
  onPress,
}: {
  page: DayPage;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { miles } = page.details;
  const facts = [
    page.unreadable > 0 && t('day.unreadable'),
    isDayOff(page)
      ? t('days.dayOff')
      : t('days.worked', { hours: formatDuration(minutesWorked(page)) }),
    miles && t('days.miles', { miles: formatNumber(miles) }),
  ];
  const quarters = hourMarks(
    page.letterhead.homeTz,
    page.start,
    page.end,
  ).filter(({ hour }) => hour % 6 === 0);
  return (
    <Tappable
      testID="day-row"
      onPress={onPress}
      style={[useCardSurface(), styles.row]}
    >
      <Row>
        <Column fill>
          <AppText variant="strong" room="row">
            {useFormat().date(page.date)}
          </AppText>
          <Note room="row">{facts.filter(Boolean).join(' · ')}</Note>
        </Column>
        <View aria-hidden style={styles.graph}>
          <DayPlot page={page} hours={quarters} {...GRAPH} />
        </View>
      </Row>
      <Marks page={page} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: LEAST_ROW_HEIGHT - SPACE.xs,
    gap: SPACE.xs,
    marginBottom: SPACE.xs,
    padding: SPACE.sm,
  },
  graph: { width: GRAPH.width },
});
