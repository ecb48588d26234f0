import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFontScale } from '../platform/textScale';
import { useWindowSize } from '../platform/windowSize';
import { paneWidthsIn } from './panes';
import type { PaneWidths } from './panes';
import { COLUMN_WIDTH, darkColors, lightColors } from './tokens';
import type { Colors } from './tokens';

interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The width that a screen's content has, in its pane. */
  columnWidth: number;
  /** The system's text size, as a multiple of the usual. */
  fontScale: number;
  /** Few characters fit on a line, so things that sit side by side must stack. */
  isCramped: boolean;
  /** A phone on its side, where bars must leave the height to the text. */
  isShort: boolean;
  /** Given where the window is wide: a list stays beside the text. */
  panes?: PaneWidths;
}

const CRAMPED_BELOW = 250;
const SHORT_BELOW = 480;

export function isCrampedAt(width: number, textScale: number): boolean {
  return width / textScale < CRAMPED_BELOW;
}

const ThemeContext = createContext<Theme>({
  colors: lightColors,
  isDark: false,
  columnWidth: COLUMN_WIDTH,
  fontScale: 1,
  isCramped: false,
  isShort: false,
});

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { width: windowWidth, height } = useWindowSize();
  const { left, right } = useSafeAreaInsets();
  const width = windowWidth - left - right;
  const fontScale = useFontScale();
  const columnWidth = Math.min(width, COLUMN_WIDTH);
  const theme = {
    colors: isDark ? darkColors : lightColors,
    isDark,
    columnWidth,
    fontScale,
    isCramped: isCrampedAt(columnWidth, fontScale),
    isShort: height < Math.min(width, SHORT_BELOW),
    panes: paneWidthsIn(width, height, fontScale),
  };
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** The theme within a column of this width. */
export function ColumnTheme({
  width,
  children,
}: {
  width: number;
  children: ReactNode;
}): ReactElement {
  const theme = useTheme();
  const isCramped = isCrampedAt(width, theme.fontScale);
  return (
    <ThemeContext value={{ ...theme, columnWidth: width, isCramped }}>
      {children}
    </ThemeContext>
  );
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
