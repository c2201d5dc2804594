import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { useAtRoadside, useLogbook } from '../../store/hooks';
import { FONT, PALETTES, type Colors } from '../constants/tokens';
import { ColorsContext } from '../hooks/useColors';
import { Glyph, type IconName } from './Icon';

/** Every role is given, so that no stock Paper colour can show. */
function paperColors(colors: Colors): MD3Theme['colors'] {
  const { accentText, feature, hairline, page, secondary, surface, text } =
    colors;
  return {
    primary: accentText,
    onPrimary: page,
    primaryContainer: feature,
    onPrimaryContainer: text,
    secondary: accentText,
    onSecondary: page,
    secondaryContainer: feature,
    onSecondaryContainer: text,
    tertiary: accentText,
    onTertiary: page,
    tertiaryContainer: feature,
    onTertiaryContainer: text,
    error: colors.overText,
    onError: page,
    errorContainer: colors.danger,
    onErrorContainer: colors.onAccent,
    background: page,
    onBackground: text,
    surface,
    onSurface: text,
    surfaceVariant: hairline,
    onSurfaceVariant: secondary,
    surfaceDisabled: hairline,
    onSurfaceDisabled: secondary,
    outline: colors.outline,
    outlineVariant: hairline,
    inverseSurface: feature,
    inverseOnSurface: text,
    inversePrimary: accentText,
    shadow: colors.scrim,
    scrim: colors.scrim,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

const FONTS = configureFonts({
  config: { fontFamily: FONT.medium, fontWeight: 'normal', letterSpacing: 0 },
});

function paperIcon(props: {
  name: string;
  size: number;
  color?: string;
}): ReactElement {
  return (
    <Glyph
      name={props.name as IconName}
      size={props.size}
      color={props.color}
    />
  );
}

const SETTINGS = { icon: paperIcon };

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const chosen = useLogbook(state => state.preferences.theme);
  // An officer reads in daylight.
  const name = useAtRoadside() ? 'light' : chosen;
  const theme = useMemo(
    () => ({
      ...(name === 'dark' ? MD3DarkTheme : MD3LightTheme),
      colors: paperColors(PALETTES[name]),
      fonts: FONTS,
    }),
    [name],
  );
  return (
    <ColorsContext value={PALETTES[name]}>
      <PaperProvider theme={theme} settings={SETTINGS}>
        {children}
      </PaperProvider>
    </ColorsContext>
  );
}
