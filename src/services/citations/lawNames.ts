import type { Article, Law, TocNode } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { foldWidthAndCase, normalize } from '../../utils/normalize';
import { DOCUMENT, NOT_AFTER_A_NAME, STATE } from './vocabulary';

/** What a known name stands for. A part's name, such as 合同编, stands for its law too. */
export type Named =
  { law: Law; part?: TocNode } | { repealed: string; by: Article };

const STATE_PREFIX = new RegExp(`^${STATE}`);
const withoutState = (title: string): string => title.replace(STATE_PREFIX, '');
const headingName = (node: TocNode): string => normalize(node.name);

function repealedNames(library: Library, law: Law): [string, Named][] {
  const by = library.articleByNumber(law.id, law.repealingArticleNo ?? 0);
  if (!by) return [];
  return (by.text.match(/《[^》]+》/g) ?? []).map(title => {
    const repealed = withoutState(title.slice(1, -1));
    return [repealed, { repealed, by }];
  });
}

/** 侵权责任编, and 侵权编 for short. */
function partNames(library: Library, law: Law): [string, Named][] {
  return library.tocNodes
    .filter(node => node.lawId === law.id && node.level === 'part')
    .flatMap(part => {
      const name = headingName(part);
      return [name, name.slice(0, 2)].flatMap(stem =>
        [...'编篇'].map((unit): [string, Named] => [
          stem + unit,
          { law, part },
        ]),
      );
    });
}

function patternOf(name: string): string {
  const words = foldWidthAndCase(name).split(/[^\p{L}\p{N}]+/u);
  return /^[a-z]/i.test(name)
    ? `\\b${words.join('[^a-z0-9]{0,3}')}(?![a-z])`
    : [...words.join('')].join('\\s?') + NOT_AFTER_A_NAME;
}

/** The names that the library's data gives: its laws, their parts, and the laws they repealed. */
export class LawNames {
  /** Matches a known name (group 1), or else a word that ends some document's name. */
  readonly pattern: RegExp;
  private readonly byName: Map<string, Named>;
  private headings?: Set<string>;

  constructor(private readonly library: Library) {
    const entries = library.laws.flatMap(law => [
      ...[
        withoutState(law.title),
        law.title,
        law.shortTitle,
        law.abbreviation,
        ...law.aliases,
      ].map((name): [string, Named] => [name, { law }]),
      ...partNames(library, law),
      ...repealedNames(library, law),
    ]);
    this.byName = new Map(
      entries.map(([name, named]) => [normalize(name), named]),
    );
    const longestFirst = [...new Set(entries.map(([name]) => name))]
      .sort((a, b) => b.length - a.length)
      .map(patternOf);
    this.pattern = new RegExp(`(${longestFirst.join('|')})|${DOCUMENT}`, 'g');
  }

  get(normalized: string): Named | undefined {
    return this.byName.get(normalized);
  }

  isHeading(normalized: string): boolean {
    this.headings ??= new Set(this.library.tocNodes.map(headingName));
    return this.headings.has(normalized);
  }
}
