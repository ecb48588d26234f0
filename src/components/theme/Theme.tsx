import { createContext, useContext, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { useFontScale } from '../platform/textScale';
import { COLUMN_WIDTH, darkColors, lightColors } from './tokens';
import type { Colors } from './tokens';

interface Theme {
  colors: Colors;
  isDark: boolean;
  /** Few characters fit on a line, so things that sit side by side must stack. */
  isCramped: boolean;
}

const CRAMPED_BELOW = 250;

const ThemeContext = createContext<Theme>({
  colors: lightColors,
  isDark: false,
  isCramped: false,
});

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const isCramped = width / useFontScale() < CRAMPED_BELOW;
  const theme = useMemo(
    () => ({ colors: isDark ? darkColors : lightColors, isDark, isCramped }),
    [isDark, isCramped],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** A hook for a style sheet that is built once per theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (colors: Colors) => T & StyleSheet.NamedStyles<T>,
): () => T {
  let light: T | undefined;
  let dark: T | undefined;
  const sheetFor = (isDark: boolean): T =>
    isDark
      ? (dark ??= StyleSheet.create(describe(darkColors)))
      : (light ??= StyleSheet.create(describe(lightColors)));
  return function useStyles() {
    return sheetFor(useTheme().isDark);
  };
}
