import { join } from 'node:path';
import type { Article, Topic } from '../../src/utils/statute/entities';
import { articleIdOf } from '../../src/utils/statute/library';
import { type ContentLine, readContentLines } from './searchIndex/contentLines';

const FORMAT = 'field | title | articles | other laws';
const MAX_ARTICLES = 8;
const MAX_OTHER_LAWS = 2;

/** They stand where a title would: for a legal text that has no topic, and for small talk. */
export const NON_TOPICS = ['无', '闲话'];

/** All that the topic model decides among, in its order. */
export const classesOf = (topics: readonly Topic[]): string[] =>
  topics.map(topic => topic.title).concat(NON_TOPICS);

/** A column's entries, where a lone "-" stands for none. */
export const listed = (entries: string[]): string[] =>
  entries.filter(entry => entry !== '-');

/** Reads entries such as "civil-code 675 676" as the ids of those articles. */
export function articleIdsIn(
  entries: string[],
  known: ReadonlySet<string>,
  fail: ContentLine['fail'],
): string[] {
  const ids = listed(entries).flatMap(entry => {
    const [lawId = '', ...numbers] = entry.split(/\s+/);
    if (numbers.length === 0) fail(`"${entry}" gives no article's number`);
    return numbers.map(number => {
      const id = articleIdOf(lawId, Number(number));
      return known.has(id) ? id : fail(`${lawId} has no article "${number}"`);
    });
  });
  return new Set(ids).size === ids.length ? ids : fail('an article repeats');
}

export function readTopics(
  aidsDir: string,
  articles: readonly Article[],
): Topic[] {
  const known = new Set(articles.map(article => article.id));
  const titles = new Set<string>();
  return readContentLines(join(aidsDir, 'topics.txt'), FORMAT).map(
    ({ columns: [field = [], name = [], cited = [], laws = []], fail }) => {
      const title = name.join('；');
      const articleIds = articleIdsIn(cited, known, fail);
      const otherLaws = listed(laws);
      if (titles.has(title)) fail(`"${title}" already has a line`);
      if (articleIds.length + otherLaws.length === 0) {
        fail('a topic needs an article or another law');
      }
      if (articleIds.length > MAX_ARTICLES) {
        fail(`a topic has at most ${MAX_ARTICLES} articles`);
      }
      if (otherLaws.length > MAX_OTHER_LAWS) {
        fail(`a topic names at most ${MAX_OTHER_LAWS} other laws`);
      }
      titles.add(title);
      return { title, field: field.join('；'), articleIds, otherLaws };
    },
  );
}

/** Refuses a title that is neither a topic's nor one of `NON_TOPICS`. */
export function checkTitle(
  title: string,
  topics: readonly Topic[],
  fail: ContentLine['fail'],
): string {
  return classesOf(topics).includes(title)
    ? title
    : fail(`no topic has the title "${title}"`);
}

/** How people might put each topic. */
export function readWordings(
  contentDir: string,
  topics: readonly Topic[],
): { title: string; texts: string[] }[] {
  const file = join(contentDir, 'topic-wordings.txt');
  return readContentLines(file, 'title | wordings').map(
    ({ columns: [name = [], texts = []], fail }) => ({
      title: checkTitle(name.join('；'), topics, fail),
      texts,
    }),
  );
}
