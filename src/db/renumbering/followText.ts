import type { ArticleChange } from '../../utils/records';
import type { Article } from '../../utils/statute/entities';
import { articleIdOf } from '../../utils/statute/library';
import { checksum } from '../checksum';
import { hiddenId, parseStoredId } from '../storedId';
import { matchArticles, type Wording } from './matchArticles';

export type LawWording = Wording & Pick<Article, 'lawId'>;

export interface Followed {
  articleId: string;
  /** What the user must be told. */
  change?: ArticleChange;
}

/** Names the numbering: it changes with an article's number or words, and with nothing else. */
export function editionOf(articles: readonly LawWording[]): string {
  return checksum([
    articles.map(a => `${a.lawId} ${a.number} ${a.text}`).join('\n'),
  ]);
}

function digestOf({ text }: Wording): string {
  return checksum([text]);
}

function followerInLaw(
  lawId: string,
  before: readonly Wording[],
  after: readonly Wording[],
): (from: number, textDigest?: string) => Followed {
  const match = matchArticles(before, after);
  const oldByNumber = new Map(before.map(old => [old.number, old]));
  let byDigest: Map<string, Wording> | undefined;

  return (from, textDigest) => {
    const id = articleIdOf(lawId, from);
    const moved = (to: number): Followed => ({
      articleId: articleIdOf(lawId, to),
      change: to === from ? undefined : { lawId, from, to },
    });

    if (textDigest) {
      byDigest ??= new Map(after.map(article => [digestOf(article), article]));
      const back = byDigest.get(textDigest);
      return back
        ? moved(back.number)
        : { articleId: hiddenId(id, textDigest) };
    }
    const old = oldByNumber.get(from);
    if (!old) {
      const to = after.some(({ number }) => number === from) ? from : null;
      return { articleId: id, change: { lawId, from, to } };
    }
    const now = match(old);
    if (now) return moved(now.number);
    const articleId = hiddenId(id, digestOf(old));
    return { articleId, change: { lawId, from, to: null } };
  };
}

/** Turns a stored id of one edition into that of the same rule in another. */
export function followText(
  before: readonly LawWording[],
  after: readonly LawWording[],
): (articleId: string) => Followed {
  const followers = new Map<string, ReturnType<typeof followerInLaw>>();
  return articleId => {
    const stored = parseStoredId(articleId);
    if (!stored) return { articleId };
    const { lawId, number, textDigest } = stored;
    const inLaw = (article: LawWording): boolean => article.lawId === lawId;
    const follow =
      followers.get(lawId) ??
      followerInLaw(lawId, before.filter(inLaw), after.filter(inLaw));
    followers.set(lawId, follow);
    return follow(number, textDigest);
  };
}
