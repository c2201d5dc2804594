import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '../constants/tokens';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  /** Takes the room that is left in its parent. */
  fill?: boolean;
}

export function Column({
  gap = 'none',
  fill,
  style,
  ...rest
}: LayoutProps): ReactElement {
  const spacing = gap !== 'none' && { gap: SPACE[gap] };
  return <View style={[spacing, fill && styles.fill, style]} {...rest} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...rest
}: LayoutProps & {
  align?: 'center' | 'flex-start' | 'stretch';
  wrap?: boolean;
}): ReactElement {
  return (
    <Column
      gap={gap}
      style={[styles.row, { alignItems: align }, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
