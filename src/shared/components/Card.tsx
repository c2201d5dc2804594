import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, type ColorName } from '../constants/tokens';
import { themedStyles, useColors } from '../hooks/useColors';
import { AppText } from './AppText';
import { Column } from './Layout';

interface CardProps extends ViewProps {
  /** Tints the border. */
  tone?: ColorName;
  featured?: boolean;
}

/** The card's surface and border, for things that are tapped as a whole. */
export function useCardSurface(): ViewStyle {
  return useStyles().surface;
}

export function Card({
  tone,
  featured,
  style,
  ...rest
}: CardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      style={[
        styles.surface,
        styles.padded,
        featured && styles.featured,
        tone && { borderColor: colors[tone] },
        style,
      ]}
      {...rest}
    />
  );
}

/** Rows with hairlines between them. */
export function ListCard({ children, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.list} {...rest}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divided}>{child}</View>
      ))}
    </Card>
  );
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="label" color="accentText">
      {children}
    </AppText>
  );
}

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Column gap="sm">
      <SectionTitle>{title}</SectionTitle>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

/** A small uppercase label over its value. */
export function Fact({
  label,
  value,
  fill,
}: {
  label: string;
  value: string;
  fill?: boolean;
}): ReactElement {
  return (
    <Column accessible fill={fill}>
      <AppText variant="label" color="secondary" room="tight">
        {label}
      </AppText>
      <AppText variant="strong" room="row">
        {value || '—'}
      </AppText>
    </Column>
  );
}

const useStyles = themedStyles(colors =>
  StyleSheet.create({
    surface: {
      backgroundColor: colors.surface,
      borderColor: colors.hairline,
      borderWidth: 1,
      borderRadius: RADIUS.card,
    },
    padded: { padding: SPACE.md, gap: SPACE.sm },
    featured: { backgroundColor: colors.feature },
    list: { padding: 0, gap: 0, overflow: 'hidden' },
    divided: { borderTopWidth: 1, borderTopColor: colors.hairline },
  }),
);
