// A picked paragraph holds all of its items, since no citation names its opening words alone.
import { splitParts } from './articleParts';

/** The picked parts of a text after a tap on one. */
export function togglePart(
  text: string,
  picked: readonly number[],
  index: number,
): number[] {
  const parts = splitParts(text);
  const [opening = index, ...items] = parts.flatMap((part, at) =>
    part.paragraph === parts[index]?.paragraph ? at : [],
  );
  const touched = index === opening ? [opening, ...items] : [index];
  const after = picked.includes(index)
    ? picked.filter(at => at !== opening && !touched.includes(at))
    : [...picked, ...touched];
  const isFull = items.length > 0 && items.every(at => after.includes(at));
  return [...new Set(isFull ? [opening, ...after] : after)].sort(
    (a, b) => a - b,
  );
}
