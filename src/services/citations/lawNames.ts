import type { Law } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { foldWidthAndCase, normalize } from '../../utils/normalize';
import type { KnownSource } from './source';
import { OTHER_LAW, STATE } from './vocabulary';

type Entry = [name: string, source: KnownSource];

const STATE_PREFIX = new RegExp(`^${STATE}`);
const TITLE = '《((?:[^《》。]|《[^《》。]{1,40}》){1,80})》';

export const withoutState = (title: string): string =>
  title.replace(STATE_PREFIX, '');

/** A law's own names, those of its parts (侵权责任编, and 侵权编 for short), and those of the laws that it repealed. */
function entriesOf(library: Library, law: Law): Entry[] {
  const earlierNamed = (name: string): KnownSource['earlier'] =>
    library.meta.earlierLaws.find(({ shortTitle }) => shortTitle === name);
  const { title, shortTitle, abbreviation, aliases } = law;
  const own: KnownSource = {
    kind: 'known',
    law,
    earlier: earlierNamed(shortTitle),
  };
  const repealing = library.articleByNumber(
    law.id,
    law.repealingArticleNo ?? 0,
  );
  return [
    ...[withoutState(title), title, shortTitle, abbreviation, ...aliases].map(
      (name): Entry => [name, own],
    ),
    ...library.tocNodes
      .filter(node => node.lawId === law.id && node.level === 'part')
      .flatMap(part =>
        [normalize(part.name), normalize(part.name).slice(0, 2)].flatMap(stem =>
          [...'编篇'].map((unit): Entry => [stem + unit, { ...own, part }]),
        ),
      ),
    ...(repealing?.text.match(/《[^》]+》/g) ?? []).map((quoted): Entry => {
      const repealed = withoutState(quoted.slice(1, -1));
      return [repealed, { ...own, repealed, earlier: earlierNamed(repealed) }];
    }),
  ];
}

function patternOf(name: string): string {
  const words = foldWidthAndCase(name).split(/[^a-z\d\u4e00-\u9fff]+/);
  return /^[a-z]/i.test(name)
    ? `\\b${words.join('[^a-z0-9]{0,3}')}(?![a-z])`
    : words.join('');
}

/** The names that the library's data gives. */
export class LawNames {
  /** Matches a known name. */
  readonly known: RegExp;
  /** Matches a title in 《》 (group 1), a known name (group 2), or another law's. */
  readonly any: RegExp;
  private readonly byName: Map<string, KnownSource>;
  private headings?: Set<string>;

  constructor(private readonly library: Library) {
    const entries = library.laws.flatMap(law => entriesOf(library, law));
    this.byName = new Map(
      entries.map(([name, source]) => [normalize(name), source]),
    );
    const longestFirst = [...new Set(entries.map(([name]) => name))]
      .sort((a, b) => b.length - a.length)
      .map(patternOf)
      .join('|');
    this.known = new RegExp(longestFirst, 'g');
    this.any = new RegExp(`${TITLE}|(${longestFirst})|${OTHER_LAW}`, 'g');
  }

  get(normalized: string): KnownSource | undefined {
    return this.byName.get(normalized);
  }

  isHeading(normalized: string): boolean {
    this.headings ??= new Set(
      this.library.tocNodes.map(({ name }) => normalize(name)),
    );
    return this.headings.has(normalized);
  }
}
