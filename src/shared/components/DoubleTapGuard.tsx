import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from 'react-native';
import { useStores } from '../../store/hooks';

const GUARD_MS = 350;
const REACH = 32;

/**
 * In a shaking cab one tap often lands twice. When a tap changes what is on
 * screen, the spot under the finger is briefly covered, so that the second can't
 * press whatever came next.
 */
export function DoubleTapGuard({ children }: PropsWithChildren): ReactElement {
  const { feedback } = useStores();
  const area = useRef<View>(null);
  const [frame, setFrame] = useState({ x: 0, y: 0, width: 0, height: 0 });
  const measure = (): void =>
    area.current?.measure((_x, _y, width, height, x, y) =>
      setFrame({ x, y, width, height }),
    );
  const lastTap = useRef<ViewStyle | null>(null);
  const [covered, setCovered] = useState<ViewStyle | null>(null);

  function noteTap({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent): boolean {
    const { x, y, width, height } = frame;
    // Given by its four edges, so that it never overhangs the screen.
    lastTap.current = {
      left: Math.max(0, pageX - x - REACH),
      top: Math.max(0, pageY - y - REACH),
      right: Math.max(0, x + width - pageX - REACH),
      bottom: Math.max(0, y + height - pageY - REACH),
    };
    return false;
  }

  useEffect(
    () =>
      feedback.subscribe((now, before) => {
        if (
          now.screensShown !== before.screensShown ||
          now.openSheets !== before.openSheets ||
          now.question !== before.question
        ) {
          setCovered(lastTap.current && { ...lastTap.current });
        }
      }),
    [feedback],
  );
  useEffect(() => {
    const timer = covered
      ? setTimeout(() => setCovered(null), GUARD_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [covered]);

  return (
    <View
      ref={area}
      onLayout={measure}
      onStartShouldSetResponderCapture={noteTap}
      style={styles.area}
    >
      {children}
      {covered && <View collapsable={false} style={[styles.cover, covered]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  cover: { position: 'absolute' },
});
