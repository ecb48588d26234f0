import type { TextProps } from 'react-native';
import type { Span } from '../../utils/statute/entities';
import { overlaps, runsOf } from '../../utils/statute/marks';
import type { Mark } from '../../utils/statute/marks';
import { ui } from '../../utils/wording/ui';

const SAYINGS: Partial<Record<Mark['kind'], (words: string) => string>> =
  ui.reader.marked;

/** Props that let a screen reader hear a line's marks; none where they say nothing. */
export function spokenMarks(
  text: string,
  marks: readonly Mark[],
  line: Span,
): TextProps | undefined {
  const said = marks.filter(mark => SAYINGS[mark.kind] && overlaps(mark, line));
  if (said.length === 0) return undefined;
  const pieces = runsOf(line, said).map(({ start, end, mark }) => {
    const words = text.slice(start, end);
    return (mark && SAYINGS[mark.kind]?.(words)) ?? words;
  });
  // Browsers ignore a label on an element without a role.
  return { role: 'group', 'aria-label': pieces.join('') };
}
