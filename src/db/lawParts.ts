import type { Article } from '../utils/statute/entities';
import type { Articles } from '../utils/statute/library';
import { checksum } from './checksum';
import { parseStoredId } from './storedId';

const PART_SIZE = 50;

/** Where a law's stored text holds one JSON list of articles. */
export interface Part {
  start: number;
  end: number;
  checksum: string;
}

export interface PartedLaw {
  raw: string;
  parts: Part[];
}

function partOf(articleNumber: number): number {
  return Math.floor(articleNumber / PART_SIZE);
}

export function inParts(articles: readonly Article[]): PartedLaw {
  const lists: Article[][] = [];
  articles.forEach(it => (lists[partOf(it.number)] ??= []).push(it));
  let raw = '';
  const parts = Array.from(lists, (list = []) => {
    const start = raw.length;
    const json = JSON.stringify(list);
    raw += json;
    return { start, end: raw.length, checksum: checksum([json]) };
  });
  return { raw, parts };
}

/** Checks and parses a part when one of its articles is first wanted. A damaged part holds none. */
export function articlesIn(
  laws: ReadonlyMap<string, PartedLaw>,
  onDamage: () => void,
): Articles {
  const opened = new Map<Part, Article[]>();
  const byId = new Map<string, Article>();
  let all: Article[] | undefined;

  function open({ raw }: PartedLaw, part: Part): Article[] {
    let articles = opened.get(part);
    if (articles) return articles;
    const json = raw.slice(part.start, part.end);
    const isWhole = checksum([json]) === part.checksum;
    // Not thrown: outside a render, that would end the app on a phone.
    if (!isWhole) onDamage();
    articles = isWhole ? (JSON.parse(json) as Article[]) : [];
    articles.forEach(article => byId.set(article.id, article));
    opened.set(part, articles);
    return articles;
  }

  function openAround(id: string): Article | undefined {
    const { lawId = '', number = 0 } = parseStoredId(id) ?? {};
    const law = laws.get(lawId);
    const part = law?.parts[partOf(number)];
    if (law && part) open(law, part);
    return byId.get(id);
  }

  return {
    get: id => byId.get(id) ?? openAround(id),
    all: () =>
      (all ??= [...laws.values()].flatMap(law =>
        law.parts.flatMap(part => open(law, part)),
      )),
  };
}
