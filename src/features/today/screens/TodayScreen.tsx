import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Duty } from '../../../domain/duty';
import { Screen } from '../../../shared/components/Screen';
import { ScrollArea } from '../../../shared/components/ScrollArea';
import { SPACE } from '../../../shared/constants/tokens';
import { useCurrentEntry } from '../../../store/hooks';
import { ClockPanel } from '../components/ClockPanel';
import { CurrentStatus } from '../components/CurrentStatus';
import { DayLinks, TodayGraph } from '../components/DayLinks';
import { StatusButtons } from '../components/StatusButtons';
import { StatusSheet } from '../../status';
import { TodayNotices } from '../components/TodayNotices';

export function TodayScreen(): ReactElement {
  const current = useCurrentEntry();
  const [chosen, setChosen] = useState<Duty | null>(null);
  return (
    <Screen isTab scrolls={false}>
      <ScrollArea style={styles.content}>
        <CurrentStatus entry={current} />
        <ClockPanel />
        <StatusButtons current={current} onChoose={setChosen} />
        <TodayNotices onChoose={setChosen} />
        <DayLinks />
        <TodayGraph />
      </ScrollArea>
      {chosen && <StatusSheet duty={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.sm, padding: SPACE.sm },
});
