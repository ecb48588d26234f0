import { useWindowDimensions } from 'react-native';

export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** A font size or line height that follows the system's text size. Phones scale and cap it themselves. */
export const scaled: (size: number, maxScale?: number) => number = size => size;
