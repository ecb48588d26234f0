// What changes the candidates' scores after BM25. Each function works on the scores in place.

/** A namesake leads the best other article by so much, */
const NAMESAKE_LEAD = 1.1;
/** and its own score counts just enough to order several of them. */
const NAMESAKE_OWN_SHARE = 0.05;
/** The gain of a field that has every vote. */
const FIELD_GAIN = 0.4;
/** An article's vote is its score to this power, so that a few good matches outvote many poor ones. */
const VOTE_POWER = 4;

export function putFirst(
  scores: Float64Array,
  namesakes: readonly number[],
  best: number,
): void {
  namesakes.forEach(at => {
    scores[at] = best * NAMESAKE_LEAD + (scores[at] ?? 0) * NAMESAKE_OWN_SHARE;
  });
}

/** A story about a marriage matches stray articles elsewhere, but many on the family. */
export function favourLikeliestField(
  scores: Float64Array,
  candidates: readonly number[],
  fields: readonly number[],
): void {
  const votes: number[] = [];
  let total = 0;
  candidates.forEach(at => {
    const field = fields[at] ?? 0;
    const vote = (scores[at] ?? 0) ** VOTE_POWER;
    votes[field] = (votes[field] ?? 0) + vote;
    total += vote;
  });
  candidates.forEach(at => {
    const share = (votes[fields[at] ?? 0] ?? 0) / total;
    scores[at] = (scores[at] ?? 0) * (1 + FIELD_GAIN * share);
  });
}
