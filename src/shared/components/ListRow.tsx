import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from 'react-native-paper';
import { RADIUS, SPACE, type ColorName } from '../constants/tokens';
import { themedStyles } from '../hooks/useColors';
import { AppText, Note } from './AppText';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column } from './Layout';
import { Tappable, type TappableProps } from './Tappable';

interface RowText {
  title: string;
  detail?: string;
  icon?: IconName;
  color?: ColorName;
}

type ListRowProps = RowText &
  Pick<TappableProps, 'role' | 'aria-checked' | 'aria-label'> & {
    onPress?(): void;
    /** Takes the chevron's place. */
    trailing?: ReactNode;
  };

export function ListRow({
  title,
  detail,
  icon,
  color,
  trailing,
  onPress,
  ...access
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <IconDisc name={icon} color={color} />}
      <Column fill>
        <AppText variant="strong" room="row">
          {title}
        </AppText>
        {!!detail && <Note room="row">{detail}</Note>}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" color="secondary" />)}
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} style={styles.row} {...access}>
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

type ToggleKind = 'checkbox' | 'radio' | 'switch';

function Mark({
  kind,
  checked,
}: {
  kind: ToggleKind;
  checked: boolean;
}): ReactElement {
  const styles = useStyles();
  if (kind === 'switch') {
    return (
      <View style={[styles.track, checked && styles.trackOn]}>
        <View style={styles.thumb}>
          {checked && <Icon name="check" size={16} color="accent" />}
        </View>
      </View>
    );
  }
  if (kind === 'radio') {
    return checked ? (
      <Icon name="radiobox-marked" color="accentText" />
    ) : (
      <Icon name="radiobox-blank" color="secondary" />
    );
  }
  return (
    <View aria-hidden style={styles.untouchable}>
      <Checkbox.Android
        role="none"
        status={checked ? 'checked' : 'unchecked'}
      />
    </View>
  );
}

/** The whole row is the control. */
export function ToggleRow({
  kind,
  checked,
  onChange,
  ...text
}: RowText & {
  kind: ToggleKind;
  checked: boolean;
  onChange(checked: boolean): void;
}): ReactElement {
  return (
    <ListRow
      {...text}
      role={kind}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={<Mark kind={kind} checked={checked} />}
    />
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.md,
      minHeight: 56,
      paddingHorizontal: SPACE.md,
      paddingVertical: SPACE.sm,
    },
    untouchable: { pointerEvents: 'none' },
    track: {
      width: 52,
      padding: SPACE.xs,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.outline,
    },
    trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
    thumb: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.card,
      backgroundColor: colors.onAccent,
    },
  }),
);
