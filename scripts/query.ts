// Answers one JSON request a line with the app's own search. See docs/search.md.
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { z } from 'zod';
import { companionsOf } from '../src/services/companions';
import { predecessorsOf } from '../src/services/earlier';
import { SearchEngine } from '../src/services/search';
import { Library } from '../src/utils/statute/library';

const USAGE =
  'expected {"query": text, "law": id or null} or {"article": id}, in JSON on one line';

const requestSchema = z.union([
  z.object({
    query: z.string(),
    law: z.string().nullable().default(null),
    order: z.enum(['statute', 'relevance']).default('statute'),
  }),
  z.object({ article: z.string() }),
]);

const readAsset = <T>(name: string): T =>
  JSON.parse(readFileSync(`src/db/generated/${name}.json`, 'utf8'));

const library = new Library(readAsset('statutes'));
const engine = new SearchEngine(library, readAsset('search-index'));

const idsOf = (rows: readonly { id: string }[]): string[] =>
  rows.map(row => row.id);

function parseRequest(line: string): z.infer<typeof requestSchema> {
  try {
    return requestSchema.parse(JSON.parse(line));
  } catch {
    throw new Error(USAGE);
  }
}

function answer(line: string): object {
  const request = parseRequest(line);
  if ('article' in request) {
    const article = library.article(request.article);
    if (!article) throw new Error(`no article has the id "${request.article}"`);
    return {
      caption: article.caption,
      terms: Object.fromEntries(
        (article.terms ?? []).map(({ start, end, definition }) => [
          article.text.slice(start, end),
          definition.articleId,
        ]),
      ),
      predecessors: idsOf(predecessorsOf(library, article)),
      cites: library.cites(article),
      citedBy: idsOf(library.citedBy(article)),
      companions: companionsOf(library, article).shown.map(
        row => row.article.id,
      ),
    };
  }
  const { query, law, order } = request;
  if (law !== null && !library.law(law)) {
    const known = idsOf(library.laws).join(', ');
    throw new Error(`no law has the id "${law}"; choose from ${known}`);
  }
  const result = engine.search({ query, lawId: law, order });
  return {
    elsewhere: result.elsewhere,
    direct: result.direct.map(hit => hit.articleId),
    successors: [
      ...new Set(idsOf(result.earlier.flatMap(hit => hit.successors))),
    ],
    best: result.best.map(hit => hit.article.id),
    laws: idsOf(result.laws),
    contents: idsOf(result.contents),
    articles: idsOf(result.articles),
    related: result.related.map(hit => hit.article.id),
    more: result.more.map(hit => hit.article.id),
    topic: result.topic?.title,
    nearTopics: result.nearTopics.map(topic => topic.title),
    searchedInstead: result.searchedInstead,
    date: result.document?.date?.on,
    unheld: result.document?.unheld.map(({ name }) => name ?? null),
    notices: result.notices.map(notice => notice.message),
  };
}

// A reader such as `head` may leave before the last answer.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

let lineNumber = 0;
createInterface({ input: process.stdin }).on('line', raw => {
  lineNumber += 1;
  const line = raw.trim();
  if (line === '') return;
  try {
    console.log(JSON.stringify(answer(line)));
  } catch (error) {
    // A bad line still gets its one line of output, so later answers keep their places.
    const message = `line ${lineNumber}: ${(error as Error).message}`;
    console.log(JSON.stringify({ error: message }));
    console.error(message);
    process.exitCode = 1;
  }
});
