import type { Library } from '../../utils/statute/library';
import type { SearchNotice } from '../../utils/searchTypes';
import { citationWording as wording } from '../../utils/wording/citations';
import type { Source } from './source';

/** Gathers what a text cites in vain, so that a long one has few notices. */
export class Notices {
  private readonly byMessage = new Map<string, SearchNotice>();
  private readonly unheld: string[] = [];
  private readonly unnamed: string[] = [];
  private readonly absent: string[] = [];
  private hasPapers = false;
  private isFilteredOut = false;

  constructor(private readonly library: Library) {}

  add(message: string, action?: SearchNotice['action']): void {
    this.byMessage.set(message, action ? { message, action } : { message });
  }

  addUnheld(source: Source, written = ''): void {
    if (source.kind === 'other') this.unheld.push(source.name);
    if (source.kind === 'paper') this.hasPapers = true;
    if (source.kind === 'unnamed') this.unnamed.push(written);
    if (source.kind !== 'known') return;
    const { law, repealed, earlier } = source;
    const by = this.library.articleByNumber(
      law.id,
      law.repealingArticleNo ?? 0,
    );
    if (!repealed || !by) return this.add(wording.otherVersion(law));
    this.add(wording.repealed(repealed, law, by.label, earlier), {
      kind: 'openArticle',
      articleId: by.id,
    });
  }

  /** A number that no shown law has. */
  addAbsent(written: string, isFilteredOut: boolean): void {
    this.absent.push(written);
    this.isFilteredOut ||= isFilteredOut;
  }

  /** Among hits, the notice of absent numbers says which they are. */
  all(hasHits: boolean): SearchNotice[] {
    const { unheld, unnamed, absent, hasPapers } = this;
    if (unheld.length > 0 || hasPapers)
      this.add(wording.notHeld(unheld, hasPapers));
    if (unnamed.length > 0) this.add(wording.unknownLaw(unnamed));
    if (absent.length > 0) {
      const message = hasHits
        ? wording.noSuchArticles(absent)
        : wording.noSuchArticle;
      this.add(
        message,
        this.isFilteredOut ? { kind: 'clearFilter' } : undefined,
      );
    }
    return [...this.byMessage.values()];
  }
}
