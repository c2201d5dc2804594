import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback } from '../../store/hooks';
import { RADIUS, SPACE, TARGET } from '../constants/tokens';
import { themedStyles } from '../hooks/useColors';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { ScrollArea } from './ScrollArea';

/** Text fields in a sheet need its own input, to stay above the keyboard. */
export const InSheetContext = createContext(false);

export interface SheetProps {
  title: string;
  leading?: ReactNode;
  onClose(): void;
  /** False while a swipe would throw away what was typed. */
  swipeToClose?: boolean;
  /** A button that stays in view, however long the content. */
  footer?: ReactElement;
}

const SPRING = {
  damping: 60,
  stiffness: 700,
  mass: 1,
  overshootClamping: true,
};

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grip}>
      <View style={styles.handle} />
    </View>
  );
}

// The library remounts a footer that changes, so its content comes by context.
const FooterContext = createContext<ReactNode>(null);

function Footer(props: BottomSheetFooterProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.sm;
  return (
    <BottomSheetFooter {...props}>
      <View style={[useStyles().footer, { paddingBottom }]}>
        {useContext(FooterContext)}
      </View>
    </BottomSheetFooter>
  );
}

/** Open for as long as it is rendered. */
export function Sheet({
  title,
  leading,
  onClose,
  swipeToClose = true,
  footer,
  children,
}: PropsWithChildren<SheetProps>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const sheetOpened = useFeedback(state => state.sheetOpened);
  const paddingBottom =
    insets.bottom + SPACE.md + (footer ? TARGET.least + SPACE.xs : 0);
  useHardwareBack(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    return sheetOpened();
  }, [sheetOpened]);

  // A sheet floats above every screen, so it steps aside when its own is covered.
  if (!useIsFocused()) {
    return null;
  }
  return (
    <Portal>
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
          style={styles.scrim}
        />
        <FooterContext value={footer}>
          <BottomSheet
            footerComponent={footer && Footer}
            overDragResistanceFactor={0}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={SPRING}
            backgroundComponent={Background}
            handleComponent={Handle}
            enablePanDownToClose={swipeToClose}
            enableContentPanningGesture={false}
            keyboardBlurBehavior="restore"
            topInset={insets.top + SPACE.sm}
            onClose={onClose}
          >
            <ScrollArea
              Scroller={BottomSheetScrollView}
              style={{ paddingBottom }}
            >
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
              <Column gap="sm" style={styles.content}>
                <NavigationContext value={navigation}>
                  <InSheetContext value>{children}</InSheetContext>
                </NavigationContext>
              </Column>
            </ScrollArea>
          </BottomSheet>
        </FooterContext>
      </View>
    </Portal>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    background: {
      backgroundColor: colors.page,
      borderTopLeftRadius: RADIUS.page,
      borderTopRightRadius: RADIUS.page,
    },
    grip: { alignItems: 'center', paddingVertical: SPACE.sm },
    handle: {
      width: 40,
      height: 4,
      borderRadius: 2,
      backgroundColor: colors.outline,
    },
    header: {
      paddingLeft: SPACE.md,
      paddingRight: SPACE.xs,
      paddingBottom: SPACE.xs,
    },
    content: { paddingHorizontal: SPACE.md },
    footer: {
      paddingHorizontal: SPACE.md,
      paddingTop: SPACE.sm,
      backgroundColor: colors.page,
    },
  }),
);
