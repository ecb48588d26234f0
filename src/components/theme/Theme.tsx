import { createContext, useContext, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { useFontScale } from '../platform/textScale';
import { COLUMN_WIDTH, darkColors, lightColors } from './tokens';
import type { Colors } from './tokens';

interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The width that a screen's content has. */
  columnWidth: number;
  /** The system's text size, as a multiple of the usual. */
  fontScale: number;
  /** Few characters fit on a line, so things that sit side by side must stack. */
  isCramped: boolean;
}

const CRAMPED_BELOW = 250;

const ThemeContext = createContext<Theme>({
  colors: lightColors,
  isDark: false,
  columnWidth: COLUMN_WIDTH,
  fontScale: 1,
  isCramped: false,
});

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const columnWidth = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const fontScale = useFontScale();
  const theme = useMemo(
    () => ({
      colors: isDark ? darkColors : lightColors,
      isDark,
      columnWidth,
      fontScale,
      isCramped: columnWidth / fontScale < CRAMPED_BELOW,
    }),
    [isDark, columnWidth, fontScale],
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
