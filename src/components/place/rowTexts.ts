import { createContext } from 'react';
import type { RefObject } from 'react';
import type { Text, View } from 'react-native';
import { measureText } from '../platform/lines';
import type { Box, ReportedLines } from '../platform/lines';

interface DrawnText {
  view: RefObject<Text | null>;
  lines: RefObject<ReportedLines>;
  /** Which of the row's characters it starts with. */
  start: number;
}

/** A row's characters, measured from its top. */
export interface Lines {
  length: number;
  lineAt(character: number): Box;
}

/** The texts that are drawn in one row. */
export class RowTexts {
  private readonly texts = new Set<DrawnText>();

  constructor(readonly onReflow: () => void) {}

  add(text: DrawnText): () => void {
    this.texts.add(text);
    return () => this.texts.delete(text);
  }

  /** A text whose `start` is taken, such as a second article's, counts on from the one above it. */
  measure(row: View): Lines | undefined {
    let length = 0;
    const texts = [...this.texts]
      .flatMap(({ view, lines, start }) => {
        const text =
          view.current && measureText(view.current, row, lines.current);
        return text ? { text, start } : [];
      })
      .sort((a, b) => a.text.top - b.text.top || a.start - b.start)
      .map(({ text, start }) => {
        length = Math.max(length, start) + text.length;
        return { text, start: length - text.length };
      });
    const [first] = texts;
    if (!first) return undefined;
    return {
      length,
      lineAt(character) {
        const { text, start } =
          texts.filter(it => it.start <= character).pop() ?? first;
        const own = Math.min(character - start, text.length - 1);
        return text.lineAt(Math.max(own, 0));
      },
    };
  }
}

export const InRow = createContext<Pick<RowTexts, 'add' | 'onReflow'> | null>(
  null,
);
