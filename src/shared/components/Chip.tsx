import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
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
import { Tappable } from './Tappable';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  /** Given for one of several choices. Left out, the chip is a plain button. */
  chosen?: boolean;
  /** For a choice that stands alone. */
  role?: 'checkbox';
  disabled?: boolean;
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  chosen,
  role,
  disabled,
  spokenLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = chosen ? 'onAccent' : 'text';
  return (
    <Tappable
      role={role ?? (chosen === undefined ? 'button' : 'radio')}
      aria-checked={chosen}
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <AppText
        variant="smallStrong"
        color={ink}
        room="tight"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

/** One line of chips that scrolls sideways, also inside a sheet. */
export function ChipStrip({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

/** A translucent label that states something and can't be tapped. */
export function Pill({
  label,
  color,
  icon,
}: {
  label: string;
  color: ColorName;
  icon?: IconName;
}): ReactElement {
  const styles = useStyles();
  const backgroundColor = tint(useColors()[color]);
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant="caption"
        color={color}
        room="tight"
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.xs,
      minWidth: TARGET.least,
      maxWidth: 280,
      paddingHorizontal: 12,
      borderRadius: RADIUS.pill,
      backgroundColor: tint(colors.accentText),
    },
    chosen: { backgroundColor: colors.accent },
    label: { flexShrink: 1 },
    strip: { flexGrow: 0, marginHorizontal: -SPACE.md },
    stripContent: { gap: SPACE.sm, paddingHorizontal: SPACE.md },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.xs,
      maxWidth: '100%',
      paddingHorizontal: SPACE.sm,
      paddingVertical: 2,
      borderRadius: RADIUS.card,
    },
  }),
);
