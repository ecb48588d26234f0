import { createContext, use } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { isCrampedAt, useTheme } from './Theme';

export const STATUTE_SIZE = 18;
export const STATUTE_LINE = 31.5;
/** At each side of statute text, where paragraph numbers and tints reach. */
export const MARGIN = 20;

/** The user's own multiple of the system's size, for statute text. */
export const TextSize = createContext(1);

/** Few characters of statute text fit on a line. */
export function useIsTextCramped(): boolean {
  const { columnWidth, fontScale } = useTheme();
  return isCrampedAt(columnWidth, fontScale * use(TextSize));
}

interface Measure {
  alignSelf: 'center';
  width: number;
  paddingHorizontal: number;
}

/** The style of a column whose lines hold a whole number of characters. */
export function useMeasure(): Measure {
  const { columnWidth, fontScale } = useTheme();
  const size = STATUTE_SIZE * fontScale * use(TextSize);
  // Android rounds a font's size up to whole pixels.
  const pixels = PixelRatio.get();
  const character =
    Platform.OS === 'android' ? Math.ceil(size * pixels) / pixels : size;
  const characters = Math.floor((columnWidth - 2 * MARGIN - 1) / character);
  // The extra point keeps rounding from pushing a line's last character down.
  const width = Math.max(1, characters) * character + 2 * MARGIN + 1;
  return { alignSelf: 'center', width, paddingHorizontal: MARGIN };
}
