import { splitParts, type ArticlePart } from '../../utils/statute/articleParts';
import type { Article, Law, Span, TocNode } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import {
  HEADING_LEVELS,
  type CitedArticles,
  type CitedHeading,
  type Pinpoint,
} from './grammar';

interface CitedParts {
  /** Indexes into `splitParts(article.text)`. */
  parts: number[];
  /** Cited paragraphs and items that the article lacks. */
  missing: Pinpoint[];
}

function partsAt(parts: ArticlePart[], pinpoint: Pinpoint): ArticlePart[] {
  const { paragraph, item, isVague } = pinpoint;
  if (item === null) return parts.filter(part => part.paragraph === paragraph);
  const found = parts.find(
    part =>
      part.item === item && part.paragraph === (paragraph ?? part.paragraph),
  );
  if (found) return [found];
  return isVague ? partsAt(parts, { paragraph: item, item: null }) : [];
}

export function resolvePinpoints(
  { text }: Article,
  pinpoints: Pinpoint[],
): CitedParts {
  if (pinpoints.length === 0) return { parts: [], missing: [] };
  const all = splitParts(text);
  const cited = new Set(pinpoints.flatMap(pinpoint => partsAt(all, pinpoint)));
  return {
    parts: all.flatMap((part, index) => (cited.has(part) ? [index] : [])),
    missing: pinpoints.filter(pinpoint => partsAt(all, pinpoint).length === 0),
  };
}

/** Headings from the outermost down, spanning those that the text spells out for it. */
interface HeadingPath extends Span {
  steps: CitedHeading[];
}

/** 第三章第一节、第二节 is two paths, both through 第三章. */
export function toPaths(headings: CitedHeading[]): HeadingPath[] {
  const paths: HeadingPath[] = [];
  for (const heading of headings) {
    const open = paths[paths.length - 1];
    const depth = HEADING_LEVELS.indexOf(heading.level);
    const outer = (open?.steps ?? []).filter(
      step => HEADING_LEVELS.indexOf(step.level) < depth,
    );
    const steps = [...outer, heading];
    if (open?.steps.length === outer.length) {
      Object.assign(open, { steps, end: heading.end });
    } else {
      paths.push({ steps, start: heading.start, end: heading.end });
    }
  }
  return paths;
}

function isAt({ level, number }: TocNode, cited: CitedHeading): boolean {
  return (
    level === cited.level &&
    number !== null &&
    number >= cited.first &&
    number <= cited.last
  );
}

/** Every node that the path fits: the Civil Code has a 第一章 in each part. */
export function resolvePath(
  library: Library,
  laws: readonly Law[],
  { steps }: HeadingPath,
  scope?: TocNode,
): TocNode[] {
  const target = steps[steps.length - 1];
  return library.tocNodes.filter(node => {
    if (!target || !isAt(node, target)) return false;
    const path = library.pathTo(node.id);
    return (
      laws.includes(library.lawOf(node)) &&
      (!scope || path.includes(scope)) &&
      steps.every(step => path.some(outer => isAt(outer, step)))
    );
  });
}

/** Gives each number of a law once, in time that overlapping ranges do not multiply. */
export class Ranges {
  /** By law, then by a number already given: where to go on. */
  private readonly skips = new Map<string, Map<number, number>>();

  /** The range's numbers that were not given before, cut to the law's length. */
  unseen(
    key: string,
    { first, last }: CitedArticles,
    length: number,
  ): number[] {
    const skips = this.skips.get(key) ?? new Map<number, number>();
    this.skips.set(key, skips);
    const numbers: number[] = [];
    const end = Math.min(last, length) + 1;
    for (let number = Math.max(first, 1); number < end;) {
      const next = skips.get(number);
      if (!next) numbers.push(number);
      skips.set(number, Math.max(next ?? 0, end));
      number = next ?? number + 1;
    }
    return numbers;
  }
}
