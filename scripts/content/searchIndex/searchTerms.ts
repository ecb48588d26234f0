import { join } from 'node:path';
import type { Article } from '../../../src/utils/statute/entities';
import { articleIdOf } from '../../../src/utils/statute/library';
import { readArticleLines } from '../articleLines';
import { type ContentLine, readContentLines } from './contentLines';

/** What the content files tell search about one article. */
export interface SearchTerms {
  names: string[];
  situations: string[];
  /** Questions that it answers. Only their words are indexed. */
  questions: string[];
  /** How often people need it, from 0 to 3. */
  need: number;
}

interface NumberLine extends Pick<ContentLine, 'fail'> {
  keys: string[];
  ids: string[];
}

const NO_NAMES = '-';

/** Reads lines of a law's id, keys, and numbers or ranges of that law's articles. */
function readNumberLines(
  file: string,
  keyName: string,
  articles: readonly Article[],
): NumberLine[] {
  const known = new Set(articles.map(article => article.id));
  const lines = readContentLines(file, `law id | ${keyName} | numbers`);
  return lines.map(({ columns: [law = [], keys = [], ranges = []], fail }) => {
    const idOf = (number: number): string => {
      const id = articleIdOf(law.join(), number);
      return known.has(id) ? id : fail(`${law} has no article "${number}"`);
    };
    const ids = ranges.flatMap(range => {
      const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(range) ?? [];
      const length = Number(last) - Number(first) + 1;
      return length > 0
        ? Array.from({ length }, (_, at) => idOf(Number(first) + at))
        : fail(`"${range}" is neither a number nor a range such as 3-5`);
    });
    return { keys, ids, fail };
  });
}

function readNeeds(
  contentDir: string,
  articles: readonly Article[],
): Map<string, number> {
  const file = join(contentDir, 'most-needed.txt');
  const needs = new Map<string, number>();
  for (const { keys, ids, fail } of readNumberLines(file, 'level', articles)) {
    if (!/^[123]$/.test(keys.join())) fail('the level must be 1, 2 or 3');
    for (const id of ids) {
      if (needs.has(id)) fail(`${id} already has a level`);
      needs.set(id, Number(keys[0]));
    }
  }
  return needs;
}

function readQuestions(
  contentDir: string,
  articles: readonly Article[],
): Map<string, string[]> {
  const file = join(contentDir, 'questions.txt');
  const questions = new Map<string, string[]>();
  for (const { keys, ids } of readNumberLines(file, 'questions', articles)) {
    for (const id of ids) {
      questions.set(id, [...(questions.get(id) ?? []), ...keys]);
    }
  }
  return questions;
}

/** Search terms by article id. An article may have none. */
export function readSearchTerms(
  contentDir: string,
  articles: readonly Article[],
): Map<string, SearchTerms> {
  const needs = readNeeds(contentDir, articles);
  const questions = readQuestions(contentDir, articles);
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
        questions: questions.get(id) ?? [],
        need: needs.get(id) ?? 0,
      };
      return [id, terms];
    }),
  );
}
