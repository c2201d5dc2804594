import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DayPage } from '../../domain/day/dayPage';
import { dayTotal } from '../../domain/day/pageFacts';
import { formatDuration, formatSignedDuration } from '../../domain/time';
import { AppText } from './AppText';
import { Column } from './Layout';

/** The day's 24:00, with the rows that bring the four lines up to it. */
export function DaySum({ page }: { page: DayPage }): ReactElement {
  const { t } = useTranslation();
  const extras = [
    page.unreadable > 0 &&
      `${t('day.unreadable')} ${formatDuration(page.unreadable)}`,
    page.beforeLog > 0 &&
      `${t('day.beforeLog')} ${formatDuration(page.beforeLog)}`,
    page.clockChange !== 0 &&
      t('day.clockChange', { time: formatSignedDuration(page.clockChange) }),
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
        {t('day.total', { time: formatDuration(dayTotal(page)) })}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { textAlign: 'right' },
});
