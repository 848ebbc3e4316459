import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES, type Colors } from '../constants/theme';

/** A context, not a selector: nearly every component reads it, and the store changes more often. */
export const ColorsContext = createContext<Colors>(THEMES.highContrast);

export const useColors = (): Colors => useContext(ColorsContext);

/** Turns styles that take the theme's colours into a hook. Each theme's sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  create: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  return function useStyles() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(create(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
