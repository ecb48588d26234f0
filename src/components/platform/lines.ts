import type { Text, TextLayoutEvent, View } from 'react-native';

export interface Box {
  top: number;
  bottom: number;
}

export type ReportedLines = TextLayoutEvent['nativeEvent']['lines'];

/** A drawn text, measured from the top of its row. */
export interface MeasuredText {
  top: number;
  length: number;
  lineAt(character: number): Box;
}

/** A phone reports a text's lines through `onTextLayout`. */
export function measureText(
  text: Text,
  row: View,
  reported: ReportedLines,
): MeasuredText | undefined {
  if (reported.length === 0) return undefined;
  let top = 0;
  // It answers at once, as FlashList also relies on.
  text.measureLayout(row, (_x, y) => (top = y));
  let length = 0;
  const starts = reported.map(line => {
    length += line.text.length;
    return length - line.text.length;
  });
  return {
    top,
    length,
    lineAt(character) {
      const index = starts.filter(start => start <= character).length - 1;
      const { y = 0, height = 0 } = reported[index] ?? {};
      return { top: top + y, bottom: top + y + height };
    },
  };
}
