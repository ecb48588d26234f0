import { join } from 'node:path';
import {
  pinpointLabel,
  splitParts,
} from '../../../src/utils/statute/articleParts';
import type {
  Article,
  ArticleTarget,
} from '../../../src/utils/statute/entities';
import type { Library } from '../../../src/utils/statute/library';
import {
  readContentLines,
  type ContentLine,
} from '../searchIndex/contentLines';
import { scopesOf } from './scopes';

export interface Definition {
  term: string;
  /** The side on which a use must have a number, if any. */
  numberSide: 'before' | 'after' | null;
  scopeId: string;
  target: ArticleTarget;
}

export interface Glossary {
  definitions: Definition[];
  /** Words that hold a term and are no use of it. */
  longerWords: string[];
}

const FORMAT = 'article id | terms | place | reach';
const WHOLE_ARTICLE = '全条';
const NUMBER_MARK = '…';
const LONGER_MARK = '-';

/** Indexes of the parts that a place names. A paragraph brings its items. */
function partsAt(article: Article, place: string): number[] {
  const parts = splitParts(article.text);
  return parts.flatMap((part, index) => {
    const names = [
      WHOLE_ARTICLE,
      pinpointLabel({ ...part, item: null }, parts),
      pinpointLabel(part, parts),
    ];
    return names.includes(place) ? [index] : [];
  });
}

function parseTerm(entry: string): Pick<Definition, 'term' | 'numberSide'> {
  const term = entry.replaceAll(NUMBER_MARK, '');
  if (entry.startsWith(NUMBER_MARK)) return { term, numberSide: 'before' };
  return { term, numberSide: entry.endsWith(NUMBER_MARK) ? 'after' : null };
}

function parseLine(library: Library, { columns, fail }: ContentLine): Glossary {
  const [ids = [], entries = [], places = [], reaches = []] = columns;
  const id = ids.join('；');
  const article = library.article(id) ?? fail(`no article has the id "${id}"`);

  const scopes = scopesOf(library, article);
  const scope =
    scopes.find(({ reach }) => reach === reaches.join('；')) ??
    fail(`the reach must be one of ${scopes.map(s => s.reach).join(', ')}`);

  const parts = places.flatMap(place => {
    const found = partsAt(article, place);
    return found.length > 0 ? found : fail(`${id} has no ${place}`);
  });
  const definingLines = article.text
    .split('\n')
    .filter((_, index) => parts.includes(index))
    // A definition may spell its term out: 夫妻的共同财产.
    .flatMap(line => [line, line.replaceAll('的', '')]);

  const terms = entries
    .filter(entry => !entry.startsWith(LONGER_MARK))
    .map(parseTerm);
  for (const { term } of terms) {
    if (term === '' || !definingLines.some(line => line.includes(term))) {
      fail(`"${term}" does not stand in ${id} ${places.join('；')}`);
    }
  }

  const longerWords = entries
    .filter(entry => entry.startsWith(LONGER_MARK))
    .map(entry => entry.slice(LONGER_MARK.length).trim());
  for (const word of longerWords) {
    if (!terms.some(({ term }) => word !== term && word.includes(term))) {
      fail(`"${word}" must hold a term of this line and be longer`);
    }
  }

  const target = { articleId: id, parts };
  return {
    definitions: terms.map(term => ({ ...term, scopeId: scope.id, target })),
    longerWords,
  };
}

export function readGlossary(aidsDir: string, library: Library): Glossary {
  const lines = readContentLines(join(aidsDir, 'definitions.txt'), FORMAT);
  const glossary: Glossary = { definitions: [], longerWords: [] };
  const seen = new Set<string>();
  for (const line of lines) {
    const { definitions, longerWords } = parseLine(library, line);
    for (const { term, scopeId } of definitions) {
      const key = `${scopeId} ${term}`;
      if (seen.has(key)) line.fail(`"${term}" already has this reach`);
      seen.add(key);
    }
    glossary.definitions.push(...definitions);
    glossary.longerWords.push(...longerWords);
  }
  return glossary;
}
