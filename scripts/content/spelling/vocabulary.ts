import { join } from 'node:path';
import { foldWidthAndCase } from '../../../src/utils/text/normalize';
import type { Statutes } from '../../../src/utils/statute/entities';
import { readContentLines } from '../searchIndex/contentLines';
import { readEverydayWords } from '../searchIndex/everydayWords';
import { readSearchTerms } from '../searchIndex/searchTerms';
import { NON_TOPICS, readWordings } from '../topics';

const PHRASE = /[\u4e00-\u9fa5]+|[a-z]{2,}/g;
/** Nobody spells out a longer title. */
const SHORT_TITLE = /^[\u4e00-\u9fa5]{2,9}$/;

/** Each list holds runs of ideographs and lower-case Latin words. */
interface Vocabulary {
  /** Names of the laws that can be cited, earlier ones too. */
  ourLaws: string[];
  /** Two initials are too few to mean one of these. */
  otherLaws: string[];
  /** What people search for as a whole: headings, captions, defined terms, usual names, everyday words and topics. */
  names: string[];
  prose: string[];
  /** What frames a question, such as 怎么办. */
  askingWords: string[];
}

const MAX_KEYWORD_LENGTH = 4;

const phrasesIn = (text: string): string[] =>
  foldWidthAndCase(text).match(PHRASE) ?? [];

export function gatherVocabulary(
  { meta, laws, tocNodes, articles }: Statutes,
  contentDir: string,
): Vocabulary {
  // The terms describe the real laws, not the invented sample.
  const searchTerms = meta.isSample
    ? []
    : [...readSearchTerms(contentDir, articles).values()];
  const wordings = meta.isSample
    ? []
    : readWordings(contentDir, meta.topics).flatMap(({ title, texts }) =>
        NON_TOPICS.includes(title) ? [] : texts,
      );
  const definedTerms = articles.flatMap(({ text, terms = [] }) =>
    terms.map(({ start, end }) => text.slice(start, end)),
  );
  return {
    ourLaws: [
      ...laws.flatMap(law => [
        law.shortTitle,
        law.abbreviation,
        ...law.aliases,
      ]),
      ...meta.earlierLaws.map(law => law.shortTitle),
    ].filter(name => SHORT_TITLE.test(name)),
    otherLaws: [
      ...new Set(meta.topics.flatMap(topic => topic.otherLaws)),
    ].filter(title => title.length > 2 && SHORT_TITLE.test(title)),
    names: [
      ...tocNodes.map(node => node.name),
      ...articles.map(article => article.caption),
      ...searchTerms.flatMap(terms => terms.names),
      ...new Set(definedTerms),
      ...new Set([...readEverydayWords(contentDir)].flat(2)),
      ...meta.topics.map(topic => topic.title),
      ...wordings.filter(({ length }) => length <= MAX_KEYWORD_LENGTH),
    ].flatMap(phrasesIn),
    prose: [
      ...articles.map(article => article.text),
      ...searchTerms.flatMap(terms => terms.situations),
    ].flatMap(phrasesIn),
    askingWords: readContentLines(
      join(contentDir, 'asking-words.txt'),
      'words',
    ).flatMap(({ columns }) => columns.flat()),
  };
}
