import { useWindowDimensions } from 'react-native';

/** A keyboard on the screen does not change it. */
export function useWindowSize(): { width: number; height: number } {
  return useWindowDimensions();
}
