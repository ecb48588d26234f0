import { join } from 'node:path';
import type { Article } from '../../../src/utils/statute/entities';
import { readArticleLines } from '../articleLines';
import { articleIdsIn } from '../topics';
import { readContentLines } from './contentLines';

/** What the content files tell search about one article. */
export interface SearchTerms {
  names: string[];
  situations: string[];
  /** Questions that it answers. Only their words are indexed. */
  questions: string[];
}

const NO_NAMES = '-';

/** The lines of questions.txt: several questions, and the ids of the articles that answer each. */
export function readQuestions(
  contentDir: string,
  articles: readonly Article[],
): { questions: string[]; answers: string[] }[] {
  const known = new Set(articles.map(article => article.id));
  const file = join(contentDir, 'questions.txt');
  return readContentLines(file, 'questions | articles').map(
    ({ columns: [questions = [], cited = []], fail }) => ({
      questions,
      answers: articleIdsIn(cited, known, fail),
    }),
  );
}

/** Search terms by article id. An article may have none. */
export function readSearchTerms(
  contentDir: string,
  articles: readonly Article[],
): Map<string, SearchTerms> {
  const questionsById = new Map<string, string[]>();
  for (const { questions, answers } of readQuestions(contentDir, articles)) {
    for (const id of answers) {
      questionsById.set(id, [...(questionsById.get(id) ?? []), ...questions]);
    }
  }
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
        questions: questionsById.get(id) ?? [],
      };
      return [id, terms];
    }),
  );
}
