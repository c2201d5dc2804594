import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Duty } from '../../../domain/duty';
import { Column } from '../../../shared/components/Layout';
import { Screen } from '../../../shared/components/Screen';
import { ScrollArea } from '../../../shared/components/ScrollArea';
import { SPACE, TAB_BAR_HEIGHT } from '../../../shared/constants/tokens';
import { useCurrentEntry } from '../../../store/hooks';
import { StatusSheet } from '../../status';
import { ClockPanel } from '../components/ClockPanel';
import { CurrentStatus } from '../components/CurrentStatus';
import { DayLinks, TodayGraph } from '../components/DayLinks';
import { StatusButtons } from '../components/StatusButtons';
import { TodayNotices } from '../components/TodayNotices';

/** A toast of two lines, with its margins. */
const TOAST_ROOM = 84;

export function TodayScreen(): ReactElement {
  const current = useCurrentEntry();
  const [chosen, setChosen] = useState<Duty | null>(null);
  const [essentialsHeight, setEssentialsHeight] = useState(0);
  const { top, bottom } = useSafeAreaInsets();
  const room =
    useWindowDimensions().height - top - bottom - TAB_BAR_HEIGHT - SPACE.sm;
  return (
    <Screen
      isTab
      scrolls={false}
      keepsFootClear={essentialsHeight > room - TOAST_ROOM}
    >
      <ScrollArea style={styles.content}>
        <Column
          gap="sm"
          onLayout={event =>
            setEssentialsHeight(event.nativeEvent.layout.height)
          }
        >
          <CurrentStatus entry={current} />
          <ClockPanel />
          <StatusButtons current={current} onChoose={setChosen} />
          <TodayNotices onChoose={setChosen} />
        </Column>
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
