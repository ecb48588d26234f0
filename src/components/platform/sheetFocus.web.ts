import type * as Native from './sheetFocus';

// react-native-web's Modal takes and returns focus by itself.
export const notePress: typeof Native.notePress = () => {};
export const useFocusReturn: typeof Native.useFocusReturn = () => {};
