import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text,
  useWindowDimensions,
  type TextProps,
} from 'react-native';
import { FONT, TYPE, type ColorName } from '../constants/tokens';
import { useColors } from '../hooks/useColors';

/** How far the phone's text size may enlarge text, by the room that it has. */
const MOST_GROWTH = { free: 2, row: 1.5, tight: 1.2, fixed: 1 };

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  room?: keyof typeof MOST_GROWTH;
  centered?: boolean;
  /** Takes the rest of its row. */
  fill?: boolean;
}

export function useTextScale(room: keyof typeof MOST_GROWTH = 'free'): number {
  return Math.min(useWindowDimensions().fontScale, MOST_GROWTH[room]);
}

export function AppText({
  variant = 'body',
  color = 'text',
  room,
  centered,
  fill,
  style,
  ...rest
}: AppTextProps): ReactElement {
  const scale = useTextScale(room);
  const { fontSize, lineHeight } = variants[variant];
  const own = {
    color: useColors()[color],
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
  };
  return (
    <Text
      allowFontScaling={false}
      style={[
        variants[variant],
        own,
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
      {...rest}
    />
  );
}

/** Secondary text that explains what stands beside it. */
export function Note(props: AppTextProps): ReactElement {
  return <AppText variant="small" color="secondary" {...props} />;
}

const variants = StyleSheet.create({
  hero: {
    fontFamily: FONT.bold,
    fontSize: TYPE.hero,
    lineHeight: 38,
    fontVariant: ['tabular-nums'],
  },
  figure: {
    fontFamily: FONT.bold,
    fontSize: TYPE.figure,
    lineHeight: 30,
    letterSpacing: -0.6,
    fontVariant: ['tabular-nums'],
  },
  heading: { fontFamily: FONT.bold, fontSize: TYPE.figure, lineHeight: 30 },
  title: { fontFamily: FONT.bold, fontSize: TYPE.title, lineHeight: 24 },
  strong: { fontFamily: FONT.semiBold, fontSize: TYPE.body, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: TYPE.body, lineHeight: 23 },
  smallStrong: {
    fontFamily: FONT.semiBold,
    fontSize: TYPE.small,
    lineHeight: 19,
  },
  time: {
    fontFamily: FONT.semiBold,
    fontSize: TYPE.small,
    lineHeight: 19,
    fontVariant: ['tabular-nums'],
  },
  small: { fontFamily: FONT.regular, fontSize: TYPE.small, lineHeight: 19 },
  caption: { fontFamily: FONT.medium, fontSize: TYPE.label, lineHeight: 16 },
  label: {
    fontFamily: FONT.semiBold,
    fontSize: TYPE.label,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
