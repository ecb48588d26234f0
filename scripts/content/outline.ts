import type { TocLevel, TocNode } from '../../src/utils/statute/entities';
import { failAt, type Heading, type Located } from './sourceLines';

const LEVELS: TocLevel[] = ['part', 'subpart', 'chapter', 'section'];

const depthOf = ({ level }: { level: TocLevel }): number =>
  LEVELS.indexOf(level);

/** Builds one law's contents from its headings and articles, fed in reading order. */
export class Outline {
  private readonly entries: { heading: Located<Heading>; node: TocNode }[] = [];
  private open: TocNode[] = [];
  private lastArticleNo = 0;

  constructor(private readonly lawId: string) {}

  addHeading(heading: Located<Heading>): void {
    this.checkNumber(heading);
    const ancestors = this.open.filter(
      node => depthOf(node) < depthOf(heading),
    );
    const parent = ancestors.at(-1);
    const isFirstChild = parent && parent === this.open.at(-1);
    // Contents lists articles under leaves only, so these could not be reached.
    if (isFirstChild && parent.lastArticleNo >= parent.firstArticleNo) {
      failAt(heading.at, `${parent.title} has both articles and subheadings`);
    }
    const order = this.entries.length + 1;
    const node = {
      id: `${this.lawId}-toc-${order}`,
      lawId: this.lawId,
      level: heading.level,
      title: heading.title,
      number: heading.number,
      name: heading.name,
      parentId: parent?.id ?? null,
      order,
      firstArticleNo: this.lastArticleNo + 1,
      lastArticleNo: this.lastArticleNo,
    };
    this.entries.push({ heading, node });
    this.open = [...ancestors, node];
  }

  /** Returns the node that holds the article, if a heading came before it. */
  addArticle(number: number): TocNode | undefined {
    this.lastArticleNo = number;
    this.open.forEach(node => (node.lastArticleNo = number));
    return this.open.at(-1);
  }

  finish(): TocNode[] {
    return this.entries.map(({ heading, node }) =>
      node.lastArticleNo < node.firstArticleNo
        ? failAt(heading.at, `${node.title} has no articles`)
        : node,
    );
  }

  /** Numbers run on (chapters do across sub-parts), or start again under a new parent. */
  private checkNumber({ level, number, title, at }: Located<Heading>): void {
    if (number === null) return;
    const previous = this.entries.findLast(
      ({ heading }) => heading.level === level && heading.number !== null,
    )?.heading;
    const hasSibling = this.open.some(node => node.level === level);
    const runsOn = number === (previous?.number ?? 0) + 1;
    if (!runsOn && (hasSibling || number !== 1)) {
      failAt(at, `${title} cannot follow ${previous?.title ?? 'the start'}`);
    }
  }
}
