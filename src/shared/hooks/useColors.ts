import { createContext, useContext } from 'react';
import { PALETTES, type Colors } from '../constants/tokens';

export const ColorsContext = createContext<Colors>(PALETTES.dark);

export function useColors(): Colors {
  return useContext(ColorsContext);
}

/** Makes a hook for styles that depend on the theme, built once per theme. */
export function themedStyles<T>(build: (colors: Colors) => T): () => T {
  const built = new Map<Colors, T>();
  return function useStyles() {
    const colors = useColors();
    const styles = built.get(colors) ?? build(colors);
    built.set(colors, styles);
    return styles;
  };
}
