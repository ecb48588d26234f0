/** Scores become whole ranks at this precision, and stay far below the range. */
const RANK_PRECISION = 1e5;
const RANK_RANGE = 1e9;

/** The positions by falling score, and in statute order among equals. */
export function bestFirst(
  positions: readonly number[],
  scores: Float64Array,
): number[] {
  const size = scores.length;
  // Sorting numbers that hold rank and position needs no comparator, which is slow on Hermes.
  const keys = new Float64Array(
    positions.map(
      at =>
        (RANK_RANGE - Math.round((scores[at] ?? 0) * RANK_PRECISION)) * size +
        at,
    ),
  ).sort();
  return positions.map((_, place) => (keys[place] ?? 0) % size);
}

/** The articles that score for the subject and reach a share of the best score among them, best first. */
export function nearTheBest(
  scores: Float64Array,
  subject: Float64Array,
  share: number,
): number[] {
  const passed: number[] = [];
  let best = 0;
  for (let at = 0, end = scores.length; at < end; at++) {
    if (subject[at] === 0) continue;
    const score = scores[at] as number;
    if (score > best) best = score;
    if (score >= best * share) passed.push(at);
  }
  return bestFirst(
    passed.filter(at => (scores[at] ?? 0) >= best * share),
    scores,
  );
}
