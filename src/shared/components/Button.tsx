import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import {
  RADIUS,
  SPACE,
  TARGET,
  tint,
  type ColorName,
} from '../constants/tokens';
import { themedStyles, useColors } from '../hooks/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';

type Kind = 'primary' | 'secondary' | 'quiet' | 'danger' | 'quietDanger';

const INK: Record<Kind, ColorName> = {
  primary: 'onAccent',
  secondary: 'accentText',
  quiet: 'accentText',
  danger: 'onAccent',
  quietDanger: 'overText',
};

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: Kind;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Shares its row evenly. */
  fill?: boolean;
}

/** Built on Paper's ripple, because its Button cuts a long label to one line. */
export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy,
  disabled,
  fill,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const ink = useColors()[INK[kind]];
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={busy}
      borderless
      disabled={disabled || busy}
      onPress={() => onPress()}
      rippleColor={tint(ink)}
      style={[
        styles.button,
        styles[kind],
        fill && styles.fill,
        disabled && styles.disabled,
      ]}
    >
      <Row style={styles.content}>
        {busy ? (
          <ActivityIndicator aria-hidden size={20} color={ink} />
        ) : (
          icon && <Icon name={icon} size={20} color={INK[kind]} />
        )}
        <AppText
          variant="strong"
          color={INK[kind]}
          room="tight"
          centered
          style={styles.label}
        >
          {label}
        </AppText>
      </Row>
    </TouchableRipple>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  disabled,
}: Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> & {
  icon: IconName;
}): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={styles.iconOnly}
    >
      <Icon name={icon} />
    </Tappable>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    button: {
      minHeight: TARGET.least,
      justifyContent: 'center',
      borderRadius: RADIUS.card,
      paddingHorizontal: SPACE.sm,
      paddingVertical: SPACE.xs,
    },
    content: { justifyContent: 'center' },
    label: { flexShrink: 1 },
    primary: { backgroundColor: colors.accent },
    secondary: { borderWidth: 1, borderColor: colors.outline },
    quiet: {},
    danger: { backgroundColor: colors.danger },
    quietDanger: {},
    fill: { flex: 1 },
    disabled: { opacity: 0.45 },
    iconOnly: { width: TARGET.least, alignItems: 'center' },
  }),
);
