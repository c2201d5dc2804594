import { useFocusEffect, useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../store/hooks';
import { SPACE, TAB_BAR_HEIGHT } from '../constants/tokens';
import { themedStyles } from '../hooks/useColors';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { ScrollArea } from './ScrollArea';

export interface ScreenProps {
  /** With none, the screen has no header. */
  title?: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** Null hides the back button. Left out, it leaves the screen. */
  onBack?: (() => void) | null;
  isTab?: boolean;
  /** A toast then lies over the tab bar. */
  keepsFootClear?: boolean;
  /** False for a screen that lays out and scrolls its own content. */
  scrolls?: boolean;
  /** Stays under the header while the rest scrolls. */
  pinned?: ReactNode;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
}

function Header({
  title,
  subtitle,
  headerAction,
  onBack,
  isTab,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const hasBack = !isTab && onBack !== null;
  return (
    <Row gap="xs" style={[styles.header, !hasBack && styles.headerWithoutBack]}>
      {hasBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <Column fill>
        <AppText
          role="heading"
          variant={isTab ? 'heading' : 'title'}
          room="tight"
        >
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" color="secondary" room="tight">
            {subtitle}
          </AppText>
        )}
      </Column>
      {headerAction}
    </Row>
  );
}

export function Screen({
  scrolls = true,
  pinned,
  keepsFootClear,
  footer,
  children,
  ...header
}: PropsWithChildren<ScreenProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { screenShown, keepToastAbove } = useStores().feedback.getState();
  const [footerHeight, setFooterHeight] = useState(0);
  const footHeight =
    header.isTab && !keepsFootClear
      ? TAB_BAR_HEIGHT
      : footer
      ? footerHeight
      : 0;
  useFocusEffect(screenShown);
  useFocusEffect(
    useCallback(() => keepToastAbove(footHeight), [keepToastAbove, footHeight]),
  );

  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: header.isTab ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.page, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        {header.title !== undefined && <Header {...header} />}
        {pinned}
        {scrolls ? (
          <ScrollArea style={styles.content}>{children}</ScrollArea>
        ) : (
          <Column fill>{children}</Column>
        )}
        {!!footer && (
          <View
            style={styles.footer}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    header: { minHeight: 56, padding: SPACE.xs },
    headerWithoutBack: { paddingLeft: SPACE.md },
    // The deep foot lets the last control scroll clear of a toast.
    content: {
      gap: SPACE.md,
      padding: SPACE.md,
      paddingTop: SPACE.sm,
      paddingBottom: SPACE.xxl + SPACE.lg,
    },
    footer: {
      gap: SPACE.sm,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
      borderTopWidth: 1,
      borderTopColor: colors.hairline,
      backgroundColor: colors.surface,
    },
  }),
);
