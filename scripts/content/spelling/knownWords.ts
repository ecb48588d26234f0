/** A longer name is spelled from its parts. */
const MAX_NAME_LENGTH = 5;
/** The segmenter splits 违约金 and 试用期, so neighbours that often stand together count as a word too. */
const MAX_COMPOUND_LENGTH = 4;
const MIN_COMPOUND_COUNT = 20;
/** People search for a name more often than the texts use it, and most for a short one. */
const nameBonus = (name: string): number => 48 / name.length ** 2;
/** What a use inside a longer word counts for, as 工商 in 工商户. */
const INNER_USE = 0.2;
const PARTICLES = [...'的了吗和与或及等之其'];

const segmenter = new Intl.Segmenter('zh', { granularity: 'word' });

export function segmentsOf(text: string): string[] {
  return Array.from(segmenter.segment(text), ({ segment }) => segment);
}

/** The runs of two or more segments from `start` that could be a word, longest first. */
function compoundsAt(segments: string[], start: number): string[][] {
  return [4, 3, 2]
    .filter(count => start + count <= segments.length)
    .map(count => segments.slice(start, start + count))
    .filter(run => run.join('').length <= MAX_COMPOUND_LENGTH);
}

export function addTo(
  counts: Map<string, number>,
  word: string,
  count: number,
): void {
  counts.set(word, (counts.get(word) ?? 0) + count);
}

function frequentCompounds(phrases: string[][]): string[] {
  const counts = new Map<string, number>();
  for (const segments of phrases) {
    segments
      .flatMap((_, start) => compoundsAt(segments, start))
      .filter(run => !run.some(segment => PARTICLES.includes(segment)))
      .forEach(run => addTo(counts, run.join(''), 1));
  }
  return [...counts].flatMap(([word, count]) =>
    count >= MIN_COMPOUND_COUNT ? [word] : [],
  );
}

/** How often each known word is used: short names whole, and the repeated words and frequent compounds of all phrases. */
export function countWords(
  names: string[],
  prose: string[],
): Map<string, number> {
  const shortNames = names.filter(name => name.length <= MAX_NAME_LENGTH);
  const phrases = [...names, ...prose].map(segmentsOf);
  const compounds = new Set([...shortNames, ...frequentCompounds(phrases)]);
  const counts = new Map<string, number>();
  shortNames.forEach(name => addTo(counts, name, nameBonus(name)));
  for (const segments of phrases) {
    let reach = 0;
    segments.forEach((segment, at) => {
      const runs = compoundsAt(segments, at).filter(run =>
        compounds.has(run.join('')),
      );
      for (const run of [...runs, [segment]]) {
        addTo(counts, run.join(''), at + run.length > reach ? 1 : INNER_USE);
        reach = Math.max(reach, at + run.length);
      }
    });
  }
  return new Map([...counts].filter(([, count]) => count > 1));
}
