import {
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { get, useFormState, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText, Note } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Row } from '../components/Layout';
import { ScrollContext } from '../components/ScrollArea';
import { RADIUS, SPACE, TARGET } from '../constants/tokens';
import { themedStyles } from '../hooks/useColors';
import { useSpokenOnChange } from '../hooks/useSpokenOnChange';

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  /** Shares its row evenly. */
  fill?: boolean;
}

/** The outlined box that every kind of input is drawn in. */
export function useFieldBox(invalid: boolean): ViewStyle[] {
  const styles = useStyles();
  return invalid ? [styles.box, styles.invalid] : [styles.box];
}

/** A field's label, hint and error. A refused save scrolls it into view. */
export function FieldFrame({
  name,
  label,
  hint,
  fill,
  children,
}: PropsWithChildren<
  Omit<FieldProps, 'label'> & { label?: string }
>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = useRef<View>(null);
  const scroll = useContext(ScrollContext);
  const { errors, submitCount } = useFormState({ name });
  const error = get(errors, name) as FieldError | undefined;
  const [key, figure] = error?.message?.split('|') ?? [];
  const message = key && t(key as 'errors.overLimit', { figure });
  useSpokenOnChange(message);

  const revealedFor = useRef(submitCount);
  useEffect(() => {
    if (key && frame.current && revealedFor.current !== submitCount) {
      scroll?.reveal(frame.current);
    }
    revealedFor.current = submitCount;
  }, [key, scroll, submitCount]);

  return (
    <View
      ref={frame}
      collapsable={false}
      style={[styles.frame, fill && styles.fill]}
    >
      {!!label && (
        <AppText variant="smallStrong" color="secondary" room="row">
          {label}
        </AppText>
      )}
      {children}
      {key ? (
        <Row gap="xs" align="flex-start">
          <Icon name="alert-circle-outline" size={18} color="overText" />
          <Note role="alert" color="overText" fill>
            {message}
          </Note>
        </Row>
      ) : (
        !!hint && <Note>{hint}</Note>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    frame: { gap: SPACE.xs },
    fill: { flex: 1 },
    box: {
      minHeight: TARGET.least,
      paddingHorizontal: 12,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    invalid: { borderColor: colors.overText },
  }),
);
