import { createContext, use } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { getPalette, type Palette } from '@/constants/palettes';

export const PaletteContext = createContext(getPalette('light', 'graphite'));

export function useColors(): Palette {
  return use(PaletteContext);
}

/** Returns a hook for a style sheet that is built once for each palette. */
export function createThemedStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  createStyles: (colors: Palette) => Styles,
): () => Styles {
  const styleSheets = new WeakMap<Palette, Styles>();

  function getStyles(colors: Palette): Styles {
    const styles = styleSheets.get(colors) ?? (StyleSheet.create(createStyles(colors)) as Styles);
    styleSheets.set(colors, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useColors());
  };
}
