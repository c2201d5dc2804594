import { NavigationContext, useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback } from '../../store/hooks';
import { RADIUS, SPACE } from '../constants/tokens';
import { themedStyles } from '../hooks/useColors';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';
import { ScrollArea } from './ScrollArea';

export const InSheetContext = createContext(false);

export interface SheetProps {
  title: string;
  leading?: ReactNode;
  onClose(): void;
  /** A button that stays in view, however long the content. */
  footer?: ReactElement;
}

const SPRING = {
  damping: 60,
  stiffness: 700,
  mass: 1,
  overshootClamping: true,
};
const SPRINGS_FROM = 160;
const SWIPE_TO_CLOSE = 80;

function OpenSheet({
  title,
  leading,
  onClose,
  footer,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // It is laid out in its place, so it shows even if no animation ever runs.
  const drop = useSharedValue(0);
  const moved = useAnimatedStyle(() => ({
    transform: [{ translateY: drop.get() }],
  }));
  useLayoutEffect(
    () =>
      drop.set(
        withSequence(
          withTiming(SPRINGS_FROM, { duration: 0 }),
          withSpring(0, SPRING),
        ),
      ),
    [drop],
  );

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACE.sm)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => translationY > SWIPE_TO_CLOSE && onClose())
    .onFinalize(() => drop.set(withSpring(0, SPRING)));

  return (
    <View
      role="dialog"
      aria-modal
      onAccessibilityEscape={onClose}
      aria-label={title}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.room}>
        <Animated.View
          style={[
            styles.sheet,
            { marginTop: insets.top + SPACE.sm, paddingBottom: insets.bottom },
            moved,
          ]}
        >
          <GestureDetector gesture={swipe}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <Row style={styles.header}>
                {leading}
                <AppText role="heading" variant="title" room="tight" fill>
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </Row>
            </View>
          </GestureDetector>
          <ScrollArea style={styles.content}>
            <InSheetContext value>{children}</InSheetContext>
          </ScrollArea>
          <View style={styles.footer}>{footer}</View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** Open for as long as it is rendered. It floats above every screen, so it steps aside while its own is covered. */
export function Sheet(props: PropsWithChildren<SheetProps>): ReactNode {
  const navigation = useContext(NavigationContext);
  const sheetOpened = useFeedback(state => state.sheetOpened);
  const shows = useIsFocused();
  useHardwareBack(props.onClose);
  useEffect(() => {
    if (!shows) {
      return undefined;
    }
    Keyboard.dismiss();
    return sheetOpened();
  }, [sheetOpened, shows]);

  return (
    shows && (
      <Portal>
        <NavigationContext value={navigation}>
          <OpenSheet {...props} />
        </NavigationContext>
      </Portal>
    )
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    scrim: { backgroundColor: colors.scrim },
    room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    sheet: {
      flexShrink: 1,
      backgroundColor: colors.page,
      borderTopLeftRadius: RADIUS.page,
      borderTopRightRadius: RADIUS.page,
    },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginVertical: SPACE.sm,
      borderRadius: 2,
      backgroundColor: colors.outline,
    },
    header: {
      paddingLeft: SPACE.md,
      paddingRight: SPACE.xs,
      paddingBottom: SPACE.xs,
    },
    content: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
    footer: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  }),
);
