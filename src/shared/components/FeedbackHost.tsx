import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal, Snackbar } from 'react-native-paper';
import { useAtRoadside, useFeedback } from '../../store/hooks';
import { RADIUS, SPACE } from '../constants/tokens';
import { themedStyles } from '../hooks/useColors';
import { useSpokenOnChange } from '../hooks/useSpokenOnChange';
import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Column, Row } from './Layout';

const TOAST_MS = { plain: 4000, withAction: 10_000 };

function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useFeedback(state => state.toast);
  const bottom = useFeedback(state => state.toastClearance);
  const hideToast = useFeedback(state => state.hideToast);
  useSpokenOnChange(toast?.message);
  // An Undo would let an officer's thumb change the log.
  const isBarred = useAtRoadside() && toast !== null;
  useEffect(() => (isBarred ? hideToast() : undefined), [hideToast, isBarred]);
  if (isBarred || !toast) {
    return null;
  }
  const { id, message, action } = toast;
  return (
    <Snackbar
      key={id}
      visible
      role="status"
      onDismiss={hideToast}
      duration={action ? TOAST_MS.withAction : TOAST_MS.plain}
      wrapperStyle={{ bottom }}
      style={styles.toast}
    >
      {/* Paper's own action and close buttons are too small for a gloved thumb. */}
      <Row gap="none" style={styles.toastRow}>
        <AppText variant="small" room="tight" fill style={styles.toastText}>
          {message}
        </AppText>
        {action && (
          <Button
            kind="quiet"
            label={action.label}
            onPress={() => {
              hideToast();
              action.run();
            }}
          />
        )}
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          onPress={hideToast}
        />
      </Row>
    </Snackbar>
  );
}

function QuestionHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const question = useFeedback(state => state.question);
  useEffect(() => {
    if (question) {
      Keyboard.dismiss();
    }
  }, [question]);
  if (!question) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel, destructive, answer } =
    question;
  return (
    <Modal
      visible
      onDismiss={() => answer(false)}
      overlayAccessibilityLabel={t('common.dismiss')}
      contentContainerStyle={styles.dialog}
    >
      <Column
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={styles.dialogContent}
      >
        {/* Only the text scrolls, so that the buttons stay in view however long it is. */}
        <ScrollView tabIndex={0} contentContainerStyle={styles.dialogText}>
          <AppText role="heading" variant="title" room="row">
            {title}
          </AppText>
          <AppText color="secondary" room="row">
            {message}
          </AppText>
        </ScrollView>
        <Column gap="sm">
          <Button
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
          {!!cancelLabel && (
            <Button
              kind="secondary"
              label={cancelLabel}
              onPress={() => answer(false)}
            />
          )}
        </Column>
      </Column>
    </Modal>
  );
}

function Layer({
  covered,
  children,
}: PropsWithChildren<{ covered: boolean }>): ReactElement {
  return (
    <Column
      fill
      collapsable={false}
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
    >
      {children}
    </Column>
  );
}

/** Screens, then sheets, then toasts and questions. Screen readers stay on the top one. */
export function FeedbackHost({ children }: PropsWithChildren): ReactElement {
  const asking = useFeedback(state => state.question !== null);
  const sheetIsOpen = useFeedback(state => state.openSheets > 0);
  return (
    <DoubleTapGuard>
      <Layer covered={asking}>
        <Portal.Host>
          <Layer covered={sheetIsOpen}>{children}</Layer>
        </Portal.Host>
      </Layer>
      <ToastHost />
      <QuestionHost />
    </DoubleTapGuard>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    toast: {
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.outline,
    },
    toastRow: { marginVertical: -14, marginRight: -SPACE.md },
    toastText: { paddingVertical: SPACE.sm },
    dialog: {
      flexShrink: 1,
      margin: SPACE.lg,
      borderRadius: RADIUS.page,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.surface,
    },
    dialogText: { gap: SPACE.md },
    dialogContent: { flexShrink: 1, gap: SPACE.md, padding: SPACE.lg },
  }),
);
