import type { ArticleChange, ArticleRecord } from '../../utils/records';
import { FORMATS } from '../recordFormats';
import type { Entries, Found } from '../storage';
import {
  decodeRecord,
  replacementOf,
  type RecordFormat,
} from '../storedRecord';
import { followText, type LawWording } from './followText';

export interface Edition {
  name: string;
  articles: readonly LawWording[];
}

/** A damaged copy has no name, nor has that of release 1.0.0. */
export type OldEdition = Omit<Edition, 'name'> & { name?: string };

/** Release 1.0.0 named no edition in its records, and had only this one. */
const FIRST_EDITION = '9a950e2188c7d7a2';

const ARTICLE_FORMATS = Object.values(FORMATS).filter(
  format => format.namesArticles,
) as RecordFormat<ArticleRecord[]>[];

/**
 * The entries that carry every record into a new edition, with the changes to tell the user.
 * Empty records are written too, so that a tab still on the old edition cannot start one.
 */
export function moveRecords(
  found: Found,
  old: OldEdition,
  next: Edition,
): Entries {
  const entries: Entries = {};
  const changes: ArticleChange[] = [];
  const withOldText = followText(old.articles, next.articles);
  const withoutOldText = followText([], next.articles);

  for (const format of ARTICLE_FORMATS) {
    const record = decodeRecord(format, found);
    if (record.condition === 'newer' || record.edition === next.name) continue;
    const edition = record.edition ?? old.name ?? FIRST_EDITION;
    const follow =
      (old.name ?? edition) === edition ? withOldText : withoutOldText;
    const rows = record.value.map(row => {
      if (edition === next.name) return row;
      const { articleId, change } = follow(row.articleId);
      if (change) changes.push(change);
      return { ...row, articleId };
    });
    // Salvaging drops a row that now repeats another.
    const { value } = format.salvage(rows);
    Object.assign(entries, replacementOf(record, value, next.name));
  }

  if (changes.length === 0) return entries;
  const untold = decodeRecord(FORMATS.articleChanges, found);
  const { value } = untold.format.salvage([...untold.value, ...changes]);
  return { ...entries, ...replacementOf(untold, value) };
}
