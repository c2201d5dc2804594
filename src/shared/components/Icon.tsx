import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint, type ColorName } from '../constants/tokens';
import { useColors } from '../hooks/useColors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons only ever repeat a label, so screen readers pass over them. */
export function Glyph(props: {
  name: IconName;
  size: number;
  color?: string;
}): ReactElement {
  return <MaterialDesignIcons aria-hidden {...props} />;
}

export function Icon({
  name,
  size = 24,
  color = 'text',
}: IconProps): ReactElement {
  return <Glyph name={name} size={size} color={useColors()[color]} />;
}

export function IconDisc({
  name,
  size = 36,
  color = 'accentText',
}: IconProps): ReactElement {
  const shape = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: tint(useColors()[color]),
  };
  return (
    <View style={[styles.disc, shape]}>
      <Icon name={name} size={Math.round(size * 0.58)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
