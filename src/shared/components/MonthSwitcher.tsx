import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  addMonths,
  earlierOf,
  laterOf,
  monthStart,
  type LogDate,
} from '../../domain/time';
import { SPACE } from '../constants/tokens';
import { useFormat } from '../hooks/useFormat';
import { useSpokenOnChange } from '../hooks/useSpokenOnChange';
import { AppText } from './AppText';
import { IconButton } from './Button';
import type { IconName } from './Icon';
import { Row } from './Layout';

export interface DateLimits {
  earliest?: LogDate;
  latest: LogDate;
}

interface MonthSwitcherProps extends DateLimits {
  /** Its first day. */
  month: LogDate;
  onChange(month: LogDate): void;
}

export function MonthSwitcher({
  month,
  earliest = '',
  latest,
  onChange,
}: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const name = useFormat().month(month);
  useSpokenOnChange(name);

  function step(months: number, icon: IconName, label: string): ReactElement {
    const target = monthStart(
      laterOf(earliest, earlierOf(latest, addMonths(month, months))),
    );
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={target === month}
        onPress={() => onChange(target)}
      />
    );
  }

  return (
    <Row gap="none" style={styles.wide}>
      {step(-12, 'chevron-double-left', t('calendar.previousYear'))}
      {step(-1, 'chevron-left', t('calendar.previousMonth'))}
      <AppText variant="strong" room="tight" centered fill>
        {name}
      </AppText>
      {step(1, 'chevron-right', t('calendar.nextMonth'))}
      {step(12, 'chevron-double-right', t('calendar.nextYear'))}
    </Row>
  );
}

const styles = StyleSheet.create({
  wide: { marginHorizontal: -SPACE.sm },
});
