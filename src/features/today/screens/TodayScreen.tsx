import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Duty } from '../../../domain/duty';
import { hasPaperAllowance } from '../../../domain/hours/shortHaul';
import { Screen } from '../../../shared/components/Screen';
import { ScrollArea } from '../../../shared/components/ScrollArea';
import { SPACE } from '../../../shared/constants/tokens';
import { useCurrentEntry, useDriver } from '../../../store/hooks';
import { BackupNotice, DamageNotice } from '../../backup';
import { UnsignedDaysNotice } from '../../signing';
import { OpenDefectsNotice } from '../../inspection';
import { ReminderNotice } from '../../reminders';
import { ClockPanel } from '../components/ClockPanel';
import { CurrentStatus } from '../components/CurrentStatus';
import { DayLinks, TodayGraph } from '../components/DayLinks';
import { LeftRunningNotice } from '../components/LeftRunningNotice';
import {
  ClockBehindNotice,
  ConfirmLocationNotice,
} from '../components/LogNotices';
import { LogDaysNotice, ShortHaulNotice } from '../components/ShortHaulNotices';
import { StatusButtons } from '../components/StatusButtons';
import { StatusSheet } from '../components/StatusSheet';

export function TodayScreen(): ReactElement {
  const current = useCurrentEntry();
  const { exemption } = useDriver().profile;
  const [chosen, setChosen] = useState<Duty | null>(null);
  return (
    <Screen isTab scrolls={false}>
      <ScrollArea style={styles.content}>
        <CurrentStatus entry={current} />
        <ClockPanel />
        <StatusButtons current={current} onChoose={setChosen} />
        <DayLinks />
        {/* Notices come last, most urgent first, so that none can push the rest down. */}
        <DamageNotice />
        <ClockBehindNotice />
        <LeftRunningNotice />
        <OpenDefectsNotice />
        <ConfirmLocationNotice />
        <ReminderNotice />
        <ShortHaulNotice />
        {hasPaperAllowance(exemption) && <LogDaysNotice />}
        <UnsignedDaysNotice />
        <BackupNotice />
        <TodayGraph />
      </ScrollArea>
      {chosen && <StatusSheet duty={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, padding: SPACE.sm },
});
