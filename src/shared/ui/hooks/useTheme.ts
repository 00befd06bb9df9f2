import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { createContext, useContext, useMemo } from 'react';
import { LIGHT_THEME, type ThemeColors } from '../theme';

export const ThemeContext = createContext(LIGHT_THEME);

/** For props that need a color value. Prefer a class wherever `className` works. */
export function useThemeColors(): ThemeColors {
  return useContext(ThemeContext).colors;
}

/** The `theme` of `NavigationContainer`. Call it below `UiProvider`. */
export function useNavigationTheme(): NavigationTheme {
  const { isDark, colors } = useContext(ThemeContext);
  return useMemo(
    () => ({
      dark: isDark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors['primary-text'],
        background: colors.background,
        card: colors.card,
        text: colors.foreground,
        border: colors.border,
        notification: colors['destructive-foreground'],
      },
    }),
    [isDark, colors],
  );
}
