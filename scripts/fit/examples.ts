import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { foldQuery } from '../../src/services/foldQuery';
import type { Statutes } from '../../src/utils/statute/entities';
import { sha256 } from '../content/files';
import { readContentLines } from '../content/searchIndex/contentLines';
import { definedTerms } from '../content/searchIndex/definedTerms';
import {
  readQuestions,
  type SearchTerms,
} from '../content/searchIndex/searchTerms';
import { articleIdsIn, checkTitle, readWordings } from '../content/topics';

/** The labels give line numbers, which mean nothing in any other file. */
const POOL_DIGEST = '8ad916a928c12026';

export interface Example {
  kind: 'real' | 'wording' | 'question' | 'situation' | 'name';
  /** Folded, as the engine gets it. */
  text: string;
  /** Its topics, the main one first; none when only its articles are known. */
  titles: string[];
  /** The ids of the articles that answer it, best first; unknown for most wordings. */
  answers?: string[];
}

function realQuestions(
  { meta, articles }: Statutes,
  contentDir: string,
  poolFile: string,
): Example[] {
  const pool = readFileSync(poolFile, 'utf8');
  if (!sha256(pool).startsWith(POOL_DIGEST)) {
    throw new Error(
      `${poolFile} is not the file that the labels were made for`,
    );
  }
  const rows = pool.split('\n');
  const known = new Set(articles.map(article => article.id));
  const file = join(contentDir, 'topic-labels.txt');
  return readContentLines(file, 'line | topics | articles').map(
    ({ columns: [line = [], titles = [], cited = []], fail }) => ({
      kind: 'real',
      text: rows[Number(line) - 1]?.split('\t')[1] ?? fail('no such question'),
      titles: titles.map(title => checkTitle(title, meta.topics, fail)),
      answers: articleIdsIn(cited, known, fail),
    }),
  );
}

function wordings({ meta }: Statutes, contentDir: string): Example[] {
  const ours = meta.topics.filter(topic => topic.articleIds.length > 0);
  const wording = (text: string, titles: string[]): Example => ({
    kind: 'wording',
    text,
    titles,
    answers: ours.some(({ title }) => titles.includes(title)) ? undefined : [],
  });
  return [
    ...readWordings(contentDir, meta.topics).flatMap(({ title, texts }) =>
      texts.map(text => wording(text, [title])),
    ),
    ...meta.topics.map(({ title }) => wording(title, [title])),
  ];
}

export function gatherExamples(
  statutes: Statutes,
  termsById: ReadonlyMap<string, SearchTerms>,
  { contentDir, poolFile }: { contentDir: string; poolFile: string },
): Example[] {
  const { articles, meta } = statutes;
  const definedById = definedTerms(articles);
  const written = (
    kind: Example['kind'],
    texts: Iterable<string>,
    answers: string[],
  ): Example[] =>
    Array.from(texts, text => ({ kind, text, titles: [], answers }));
  return [
    ...realQuestions(statutes, contentDir, poolFile),
    ...wordings(statutes, contentDir),
    ...readQuestions(contentDir, articles).flatMap(({ questions, answers }) =>
      written('question', questions, answers),
    ),
    ...articles.flatMap(({ id, caption, text }) => {
      const { names = [], situations = [] } = termsById.get(id) ?? {};
      const defined = definedById.get(id) ?? [];
      return [
        ...written('name', new Set([caption, ...names, ...defined]), [id]),
        ...written(
          'situation',
          [...situations, text.slice(0, text.indexOf('。'))],
          [id],
        ),
      ];
    }),
  ].map(example => ({
    ...example,
    text: foldQuery(example.text, meta.variants),
  }));
}
