import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ColorName, type ThemeColors } from './colors';
import { DARK_SHADOWS, LIGHT_SHADOWS, type ThemeShadows } from './shadows';
import { DARK_TONES, LIGHT_TONES, type Tone, type ToneName } from './tones';

export { BRAND_COLORS } from './colors';
export {
  FONT_FAMILIES,
  replaceMissingGlyphs,
  SVG_FONTS,
  TEXT_VARIANTS,
  type TextVariant,
} from './fonts';
export { CONTENT_COLUMN, GUTTER, MIN_TOUCH_TARGET, RADII, TAB_DOCK } from './layout';
export { HAS_NATIVE_DRIVER } from './motion';
export type { ToneName } from './tones';

export interface AppTheme {
  isDark: boolean;
  colors: ThemeColors;
  tones: Record<ToneName, Tone>;
  shadows: ThemeShadows;
}

/** A foreground: either a named color or the ink of a named tone. */
export type InkName = ColorName | ToneName;

export const LIGHT_THEME: AppTheme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: LIGHT_TONES,
  shadows: LIGHT_SHADOWS,
};
export const DARK_THEME: AppTheme = {
  isDark: true,
  colors: DARK_COLORS,
  tones: DARK_TONES,
  shadows: DARK_SHADOWS,
};

export const ThemeContext = createContext(LIGHT_THEME);

export function useAppTheme(): AppTheme {
  return useContext(ThemeContext);
}

function isToneName(name: InkName): name is ToneName {
  return name in LIGHT_TONES;
}

export function useInk(name: InkName): string {
  const { colors, tones } = useAppTheme();
  return isToneName(name) ? tones[name].ink : colors[name];
}

/** Builds a style sheet once per theme and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));
  return function useStyles() {
    return useAppTheme().isDark ? darkStyles : lightStyles;
  };
}
