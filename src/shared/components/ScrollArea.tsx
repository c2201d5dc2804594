import {
  createContext,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SPACE } from '../constants/tokens';

interface ScrollControls {
  /** Of the views that ask at one time, the topmost is scrolled into view. */
  reveal(view: Pick<View, 'measureLayout'>): void;
  holdStill(held: boolean): void;
}

export const ScrollContext = createContext<ScrollControls | null>(null);

interface ScrollAreaProps {
  style?: StyleProp<ViewStyle>;
}

const GATHERING_MS = 30;

export function ScrollArea({
  children,
  style,
}: PropsWithChildren<ScrollAreaProps>): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [held, setHeld] = useState(false);

  const controls = useMemo((): ScrollControls => {
    const tops: number[] = [];
    function scrollToTopmost(): void {
      scroll.current?.scrollTo({ y: Math.min(...tops.splice(0)) - SPACE.xxl });
    }
    function gather(_left: number, top: number): void {
      if (tops.push(top) === 1) {
        setTimeout(scrollToTopmost, GATHERING_MS);
      }
    }
    return {
      reveal: view =>
        content.current && view.measureLayout(content.current, gather),
      holdStill: setHeld,
    };
  }, []);

  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      scrollEnabled={!held}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    >
      <View ref={content} collapsable={false} style={[styles.grow, style]}>
        <ScrollContext value={controls}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
