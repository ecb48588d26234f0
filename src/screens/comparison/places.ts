import type { Comparison } from '../../utils/statute/earlierLaws';

/** How many characters of the stacked page come before one of today's articles, or before one of its rows. */
export function startOf(
  comparison: Comparison | undefined,
  article: number,
  row: number = 0,
): number {
  if (!comparison) return 0;
  const { earlier, today } = comparison;
  const { text = '', rows = [] } = today[article] ?? {};
  const linesAbove = rows
    .slice(0, row)
    .flatMap(above => above.today.text.split('\n'))
    .filter(Boolean).length;
  return [
    ...[earlier, ...today.slice(0, article)].map(above => above.text),
    ...text.split('\n').slice(0, linesAbove),
  ].reduce((sum, above) => sum + above.length + 1, 0);
}
