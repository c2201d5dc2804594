import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DaySheet } from '../../domain/day/daySheet';
import { dayTotal } from '../../domain/day/sheetFacts';
import { formatDuration, formatSignedDuration } from '../../domain/time';
import { AppText } from './AppText';
import { Column } from './Layout';

/** The day's 24:00, with the rows that bring the four lines up to it. */
export function DaySum({ sheet }: { sheet: DaySheet }): ReactElement {
  const { t } = useTranslation();
  const extras = [
    sheet.unreadable > 0 &&
      `${t('day.unreadable')} ${formatDuration(sheet.unreadable)}`,
    sheet.clockChange !== 0 &&
      t('day.clockChange', { time: formatSignedDuration(sheet.clockChange) }),
  ];
  return (
    <Column>
      {extras.map(
        text =>
          text && (
            <AppText
              key={text}
              variant="caption"
              color="secondary"
              room="fixed"
              style={styles.line}
            >
              {text}
            </AppText>
          ),
      )}
      <AppText variant="time" room="tight" style={styles.line}>
        {t('day.total', { time: formatDuration(dayTotal(sheet)) })}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { textAlign: 'right' },
});
