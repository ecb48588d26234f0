import type { Law, TocNode } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { normalize } from '../../utils/text/normalize';
import { covers, namesOf, type QueryScope } from './queryScope';

interface Heading {
  node: TocNode;
  title: string;
  name: string;
}

function holdsAll(text: string, terms: readonly string[]): boolean {
  return terms.length > 0 && terms.every(term => text.includes(term));
}

/** Matches laws' names and contents headings by the same rule as article text. */
export class TitleIndex {
  private readonly laws: { law: Law; names: string[] }[];
  private readonly headings: Heading[];
  /** One look here rules out most queries. */
  private readonly allHeadings: string;

  constructor({ laws, tocNodes }: Library) {
    this.laws = laws.map(law => ({ law, names: namesOf(law) }));
    this.headings = tocNodes.map(node => ({
      node,
      title: normalize(node.title),
      name: normalize(node.name),
    }));
    this.allHeadings = this.headings.map(({ title }) => title).join(' ');
  }

  private headingsHolding(terms: readonly string[]): Heading[] {
    return holdsAll(this.allHeadings, terms)
      ? this.headings.filter(({ title }) => holdsAll(title, terms))
      : [];
  }

  /** In law order: the named laws, and those with a name that holds every term. */
  findLaws(scope: QueryScope, named: readonly Law[]): Law[] {
    return this.laws
      .filter(
        ({ law, names }) =>
          named.includes(law) ||
          names.some(name => holdsAll(name, scope.terms)),
      )
      .map(({ law }) => law)
      .filter(law => covers(scope, law.id, 1, law.articleCount));
  }

  /** The headings of this name in the scope's laws. */
  named(term: string, scope: QueryScope): TocNode[] {
    return this.headingsHolding([term])
      .filter(({ name }) => name === term)
      .map(({ node }) => node)
      .filter(node => covers(scope, node.lawId, node.firstArticleNo));
  }

  /** The cited nodes, led by those that hold every term; then the other headings that do. */
  findHeadings(scope: QueryScope, cited: readonly TocNode[]): TocNode[] {
    const matches = this.headingsHolding(scope.terms)
      .map(({ node }) => node)
      .filter(node =>
        covers(scope, node.lawId, node.firstArticleNo, node.lastArticleNo),
      );
    const both = matches.filter(node => cited.includes(node));
    return [...new Set([...both, ...cited, ...matches])];
  }
}
