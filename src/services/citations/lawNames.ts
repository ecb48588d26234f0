import type { Law } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import { normalize } from '../../utils/text/normalize';
import { CHINESE_NUMERAL_CHARS } from '../../utils/text/numerals';
import { searchFor, type Search } from './scan';
import type { Source } from './source';
import { versionOf } from './versions';
import { ENGLISH_TITLE, OTHER_LAWS, STATE } from './vocabulary';

const STATE_PREFIX = RegExp(`^${STATE}`);
const TITLE =
  '《([^《》。]{1,80}|[^《》。]{0,40}(?:《[^《》。]{1,40}》[^《》。]{0,40}){1,3})》';
const BEFORE_A_NUMBER = `(?=[第§\\d${CHINESE_NUMERAL_CHARS}])`;

export const withoutState = (title: string): string =>
  title.replace(STATE_PREFIX, '');

function patternOf(name: string): string {
  const words = name.toLowerCase().split(/\W+/).join('\\W{0,3}');
  return /^[a-z]/i.test(name) ? `\\b${words}(?![a-z])` : normalize(name);
}

const compiled = new WeakMap<Library, LawNames>();

/** The names that the library's data gives: its laws, their parts, and the laws they repealed. */
export class LawNames {
  /** Matches a known name that opens a text. */
  readonly opening: RegExp;
  /** Matches a title in 《》 (group 1), a known name, or another law's. */
  readonly any: Search;
  private readonly byName = new Map<string, Source>();
  private readonly patterns = new Set<string>();
  private headings?: Set<string>;

  private constructor(readonly library: Library) {
    library.laws.forEach(law => this.addLaw(law));
    const longestFirst = [...this.patterns].sort((a, b) => b.length - a.length);
    this.opening = RegExp(`^(?:${longestFirst.join('|')})`);
    const names = [...longestFirst, ...OTHER_LAWS];
    const any = [TITLE, ...names, ENGLISH_TITLE].join('|');
    const chinese = names.flatMap(name => /^[一-鿿]+/.exec(name) ?? []);
    this.any = searchFor(any, [...'《abcdefghijklmnopqrstuvwxyz', ...chinese]);
  }

  /** The library's one set, since compiling it takes longer than most searches. */
  static of(library: Library): LawNames {
    const names = compiled.get(library) ?? new LawNames(library);
    compiled.set(library, names);
    return names;
  }

  get(letters: string): Source | undefined {
    return this.byName.get(letters);
  }

  isHeading(letters: string): boolean {
    const { tocNodes } = this.library;
    this.headings ??= new Set(tocNodes.map(node => normalize(node.name)));
    return this.headings.has(letters);
  }

  /** Long names have a short form of two characters: 侵权编, 侵权法. */
  private addLaw(law: Law): void {
    const { library } = this;
    const { id, title, shortTitle, repealingArticleNo = 0 } = law;
    const own = this.sourceOf(shortTitle, law);
    this.add([title, withoutState(title), shortTitle], own);
    this.add([law.abbreviation, ...law.aliases], own);
    for (const part of library.tocNodes) {
      if (part.lawId !== id || part.level !== 'part') continue;
      for (const stem of [part.name, part.name.slice(0, 2)])
        this.add([`${stem}编`, `${stem}篇`], { ...own, part });
    }
    const repealing = library.articleByNumber(id, repealingArticleNo);
    for (const quoted of repealing?.text.match(/《[^》]+》/g) ?? []) {
      const name = withoutState(quoted.slice(1, -1));
      const source = { ...this.sourceOf(name, law), isRepealed: true };
      this.add([name, name.replace(/^(..).+法$/, '$1法')], source);
      // 民总 and 民通 also stand in 居民通过 and 民通意见.
      if (name.endsWith('则'))
        this.add([name.replace(/[法则]/g, '')], source, BEFORE_A_NUMBER);
    }
  }

  private sourceOf(name: string, law: Law): Source {
    const { earlierLaws } = this.library.meta;
    const earlier = earlierLaws.find(({ shortTitle }) => shortTitle === name);
    return { kind: 'law', name: `《${name}》`, law, earlier };
  }

  private add(names: string[], source: Source, ahead = ''): void {
    for (const name of names) {
      // An alias may be of one version: 新公司法.
      this.byName.set(normalize(name), { ...source, version: versionOf(name) });
      this.patterns.add(patternOf(name) + ahead);
    }
  }
}
