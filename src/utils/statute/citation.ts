import type { Article, Law } from './entities';
import type { Library } from './library';

const SHORTEST_RANGE = 3;

const titleOf = (law: Law): string => `《${law.title}》`;

export function citationOf(law: Law, article: Article): string {
  return titleOf(law) + article.label;
}

/** 第三十九条至第四十八条、第八十七条 */
function listLabels(ofOneLaw: Article[]): string {
  const runs: string[][] = [];
  ofOneLaw
    .sort((a, b) => a.number - b.number)
    .forEach(({ number, label }, at, sorted) => {
      if (sorted[at - 1]?.number !== number - 1) runs.push([]);
      runs[runs.length - 1]?.push(label);
    });
  return runs
    .flatMap(run =>
      run.length < SHORTEST_RANGE ? run : `${run[0]}至${run[run.length - 1]}`,
    )
    .join('、');
}

/** One line for each law, in statute order. */
export function citationsOf(
  library: Library,
  articles: readonly Article[],
  { withVersions = false } = {},
): string {
  return library.laws
    .flatMap(law => {
      const cited = articles.filter(({ lawId }) => lawId === law.id);
      const version = withVersions ? `（${law.versionLabel}）` : '';
      return cited.length > 0 ? titleOf(law) + version + listLabels(cited) : [];
    })
    .join('\n');
}
