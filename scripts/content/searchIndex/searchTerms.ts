import { join } from 'node:path';
import type { Article } from '../../../src/utils/statute/entities';
import { articleIdOf } from '../../../src/utils/statute/library';
import { readArticleLines } from '../articleLines';
import { type ContentLine, readContentLines } from './contentLines';

/** What the content files tell search about one article. */
export interface SearchTerms {
  names: string[];
  situations: string[];
  /** How often people need it, from 0 to 3. */
  need: number;
  /** For a general rule, the ids of the articles that apply it. */
  particulars: string[];
}

interface NumberLine extends Pick<ContentLine, 'fail'> {
  key: string;
  ids: string[];
  idOf(number: string | number): string;
}

const NO_NAMES = '-';

/** Reads lines of a law's id, a key, and numbers or ranges of that law's articles. */
function readNumberLines(
  file: string,
  keyName: string,
  articles: readonly Article[],
): NumberLine[] {
  const known = new Set(articles.map(article => article.id));
  const lines = readContentLines(file, `law id | ${keyName} | numbers`);
  return lines.map(({ columns: [law = [], key = [], ranges = []], fail }) => {
    const idOf = (number: string | number): string => {
      const id = articleIdOf(law.join(), Number(number));
      return known.has(id) ? id : fail(`${law} has no article "${number}"`);
    };
    const ids = ranges.flatMap(range => {
      const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(range) ?? [];
      const length = Number(last) - Number(first) + 1;
      return length > 0
        ? Array.from({ length }, (_, at) => idOf(Number(first) + at))
        : fail(`"${range}" is neither a number nor a range such as 3-5`);
    });
    return { key: key.join(), ids, idOf, fail };
  });
}

function readNeeds(
  contentDir: string,
  articles: readonly Article[],
): Map<string, number> {
  const file = join(contentDir, 'most-needed.txt');
  const needs = new Map<string, number>();
  for (const { key, ids, fail } of readNumberLines(file, 'level', articles)) {
    if (!/^[123]$/.test(key)) fail('the level must be 1, 2 or 3');
    for (const id of ids) {
      if (needs.has(id)) fail(`${id} already has a level`);
      needs.set(id, Number(key));
    }
  }
  return needs;
}

function readParticulars(
  contentDir: string,
  articles: readonly Article[],
): Map<string, string[]> {
  const file = join(contentDir, 'general-rules.txt');
  const particulars = new Map<string, string[]>();
  for (const { key, ids, idOf } of readNumberLines(file, 'rule', articles)) {
    const id = idOf(key);
    particulars.set(id, [...(particulars.get(id) ?? []), ...ids]);
  }
  return particulars;
}

/** Search terms by article id. An article may have none. */
export function readSearchTerms(
  contentDir: string,
  articles: readonly Article[],
): Map<string, SearchTerms> {
  const needs = readNeeds(contentDir, articles);
  const particulars = readParticulars(contentDir, articles);
  const lines = readArticleLines(
    join(contentDir, 'search-terms'),
    'article id | usual names | everyday words and situations',
    articles,
  );
  return new Map(
    lines.map(({ article: { id, caption }, columns, fail }) => {
      const [names = [], situations = []] = columns;
      if (names.includes(caption)) fail(`"${caption}" is already the caption`);
      const terms: SearchTerms = {
        names: names.filter(name => name !== NO_NAMES),
        situations,
        need: needs.get(id) ?? 0,
        particulars: particulars.get(id) ?? [],
      };
      return [id, terms];
    }),
  );
}
