import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './index';

/** Follows the system setting with one subscription, so that all components switch together. */
export function SystemThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
