import { splitParts, type ArticlePart } from '../../utils/statute/articleParts';
import type {
  Article,
  ArticleTarget,
  Law,
  Span,
  TocNode,
} from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import {
  HEADING_LEVELS,
  type CitedArticles,
  type CitedHeading,
  type Pinpoint,
} from './grammar';

export interface ResolvedArticle extends ArticleTarget {
  article: Article;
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

function resolvePinpoints(
  article: Article,
  pinpoints: Pinpoint[],
): ResolvedArticle {
  const all = pinpoints.length > 0 ? splitParts(article.text) : [];
  const cited = new Set(pinpoints.flatMap(pinpoint => partsAt(all, pinpoint)));
  return {
    article,
    articleId: article.id,
    parts: all.flatMap((part, index) => (cited.has(part) ? [index] : [])),
    missing: pinpoints.filter(pinpoint => partsAt(all, pinpoint).length === 0),
  };
}

/**
 * The cited articles that the law has. A range is cut to the law's length. It leaves out the inner
 * numbers already in `passed` and adds its own, so that overlapping ranges do not multiply the work.
 */
export function resolveArticles(
  library: Library,
  law: Law,
  { first, last, pinpoints, isInserted }: CitedArticles,
  passed = new Set<number>(),
): ResolvedArticle[] {
  const resolved: ResolvedArticle[] = [];
  const end = isInserted ? -1 : Math.min(last, law.articleCount);
  for (let number = first; number <= end; number += 1) {
    if (passed.has(number) && number !== first && number !== last) continue;
    passed.add(number);
    const article = library.articleByNumber(law.id, number);
    if (article) {
      resolved.push(
        resolvePinpoints(article, number === last ? pinpoints : []),
      );
    }
  }
  return resolved;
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
  law: Law,
  { steps }: HeadingPath,
  scope?: TocNode,
): TocNode[] {
  const target = steps[steps.length - 1];
  return library.tocNodes.filter(node => {
    if (node.lawId !== law.id || !target || !isAt(node, target)) return false;
    const path = library.pathTo(node.id);
    return (
      (!scope || path.includes(scope)) &&
      steps.every(step => path.some(outer => isAt(outer, step)))
    );
  });
}
