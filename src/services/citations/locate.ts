import { splitParts, type ArticlePart } from '../../utils/statute/articleParts';
import type { Article, Span, TocNode } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { depthOf, lastOf, type Cited, type Pinpoint } from './grammar';

function partsAt(parts: ArticlePart[], pinpoint: Pinpoint): ArticlePart[] {
  const { paragraph, item, isVague } = pinpoint;
  const within = parts.filter(
    part => (paragraph ?? part.paragraph) === part.paragraph,
  );
  if (item === null) return within;
  const found = within.find(part => part.item === item);
  if (found) return [found];
  return isVague ? partsAt(parts, { paragraph: item, item: null }) : [];
}

/** The indexes of an article's cited parts, and the pinpoints that it lacks. */
export function resolvePinpoints(
  { text }: Article,
  pinpoints: Pinpoint[],
): { parts: number[]; missing: Pinpoint[] } {
  if (pinpoints.length === 0) return { parts: [], missing: [] };
  const all = splitParts(text);
  const cited = new Set(pinpoints.flatMap(pinpoint => partsAt(all, pinpoint)));
  return {
    parts: all.flatMap((part, index) => (cited.has(part) ? [index] : [])),
    missing: pinpoints.filter(pinpoint => partsAt(all, pinpoint).length === 0),
  };
}

/** Headings from the outermost down, spanning those that the text spells out for it. */
type HeadingPath = Span & { steps: Cited[] };

/** 第三章第一节、第二节 is two paths, both through 第三章. */
export function toPaths(headings: Cited[]): HeadingPath[] {
  const paths: HeadingPath[] = [];
  for (const heading of headings) {
    const before = lastOf(paths)?.steps ?? [];
    const depth = depthOf(heading.unit);
    const outer = before.filter(step => depthOf(step.unit) < depth);
    const { start } =
      (before.length === outer.length && paths.pop()) || heading;
    paths.push({ steps: [...outer, heading], start, end: heading.end });
  }
  return paths;
}

function isAt({ level, number }: TocNode, cited?: Cited): boolean {
  if (number === null || level !== cited?.unit) return false;
  return number >= cited.first && number <= cited.last;
}

/** Every node that the path fits, in any law: the Civil Code has a 第一章 in each part. */
export function resolvePath(
  library: Library,
  { steps }: HeadingPath,
  scope?: TocNode,
): TocNode[] {
  const target = lastOf(steps);
  return library.tocNodes.filter(node => {
    if (!isAt(node, target)) return false;
    const path = library.pathTo(node.id);
    if (scope && !path.includes(scope)) return false;
    return steps.every(step => path.some(outer => isAt(outer, step)));
  });
}
