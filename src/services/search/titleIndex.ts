import type { Law, TocNode } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { normalize } from '../../utils/normalize';
import { namesOf } from './queryScope';

function holdsAll(text: string, terms: readonly string[]): boolean {
  return terms.length > 0 && terms.every(term => text.includes(term));
}

/** Matches laws' names and contents headings by the same rule as article text. */
export class TitleIndex {
  private readonly laws: { law: Law; names: string[] }[];
  private readonly headings: { node: TocNode; title: string }[];

  constructor({ laws, tocNodes }: Library) {
    this.laws = laws.map(law => ({ law, names: namesOf(law) }));
    this.headings = tocNodes.map(node => ({
      node,
      title: normalize(node.title),
    }));
  }

  /** In law order: the named laws, and those with a name that holds every term. */
  findLaws(terms: readonly string[], named: readonly Law[]): Law[] {
    return this.laws
      .filter(
        ({ law, names }) =>
          named.includes(law) || names.some(name => holdsAll(name, terms)),
      )
      .map(({ law }) => law);
  }

  /** The cited nodes, then the shown laws' other headings that hold every term. */
  findHeadings(
    terms: readonly string[],
    isShown: (lawId: string) => boolean,
    cited: readonly TocNode[],
  ): TocNode[] {
    const matches = this.headings
      .filter(
        ({ node, title }) => holdsAll(title, terms) && isShown(node.lawId),
      )
      .map(({ node }) => node);
    return [...new Set([...cited, ...matches])];
  }
}
