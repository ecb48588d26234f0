// The texts that a law has had, and which of them a date or a version means.
import type { EarlierLaw, Law } from '../../utils/statute/entities';
import { ourLaw, type Source } from './source';
import type { Version } from './versions';

export interface Edition {
  versionLabel: string;
  adoptedOn: string;
  effectiveOn: string;
  /** The text by which its articles are shown: today's, an earlier one, or neither. */
  today?: Law;
  earlier?: EarlierLaw;
  /** Its articles that read otherwise in that text. */
  reworded?: number[];
  /** Its article that that text lacks, which moves each later one down. */
  deleted?: number;
}

/** Editions whose wording we lack, under the id of the later text that has their articles. */
const TRACED_BY_NUMBER: Record<string, Edition[] | undefined> = {
  'company-2018': [
    {
      versionLabel: '2005年修订',
      adoptedOn: '2005-10-27',
      effectiveOn: '2006-01-01',
      deleted: 29,
    },
    {
      versionLabel: '2013年修正',
      adoptedOn: '2013-12-28',
      effectiveOn: '2014-03-01',
      reworded: [142],
    },
  ],
  'civil-principles-2009': [
    {
      versionLabel: '1986年通过',
      adoptedOn: '1986-04-12',
      effectiveOn: '1987-01-01',
    },
  ],
  'labor-contract': [
    {
      versionLabel: '2007年通过',
      adoptedOn: '2007-06-29',
      effectiveOn: '2008-01-01',
      reworded: [57, 63, 66, 92],
    },
  ],
};

/** Whatever came before the first edition that we know. */
const UNTRACED: Edition = { versionLabel: '', adoptedOn: '', effectiveOn: '' };

const known = new WeakMap<Law | EarlierLaw, Edition[]>();

/** The editions that a text shows, newest first. */
function shownBy(text?: Law | EarlierLaw): Edition[] {
  if (!text) return [];
  const remembered = known.get(text);
  if (remembered) return remembered;
  const { id, versionLabel, adoptedOn } = text;
  const isToday = 'effectiveOn' in text;
  const effectiveOn = isToday ? text.effectiveOn : adoptedOn;
  const own = { versionLabel, adoptedOn, effectiveOn };
  const shown = isToday ? { today: text } : { earlier: text };
  const editions = [...(TRACED_BY_NUMBER[id] ?? []), own]
    .map(edition => ({ ...edition, ...shown }))
    .reverse();
  known.set(text, editions);
  return editions;
}

/** Newest first. */
export const editionsOf = (source: Source): Edition[] =>
  shownBy(ourLaw(source)).concat(shownBy(source.earlier), UNTRACED);

/** Whether one of its texts was adopted, or took effect, in a year that ends in these two digits. */
export function hasTextOf(source: Source, digits: string): boolean {
  return editionsOf(source)
    .flatMap(it => [it.adoptedOn, it.effectiveOn])
    .concat(ourLaw(source)?.history.map(line => line.replace(/^\D+/, '')) ?? [])
    .some(date => date.startsWith(digits, 2));
}

/** A date without its day or month stands for the last of them, and '' for today. */
const isBy = (day: string, date: string): boolean =>
  day.slice(0, date.length) <= date;

/** The edition that a source means in a text of that date. */
export function editionMeant(source: Source, date: string): Edition {
  const editions = editionsOf(source);
  const { year, age }: Version = source.version ?? {};
  const isFormer = age === 'former' || age === 'before';
  if (year) {
    const at = editions.findIndex(it => isBy(it.adoptedOn, `${year}`));
    const { effectiveOn, today } = editions[at] ?? UNTRACED;
    const isBefore = age === 'before' && `${year}` <= effectiveOn;
    return editions[isBefore || (isFormer && today) ? at + 1 : at] ?? UNTRACED;
  }
  const day = isFormer || age === 'new' ? 'adoptedOn' : 'effectiveOn';
  // No date can point behind the text that a law was first passed with.
  const at = editions.findIndex(
    it => isBy(it[day], date) || it.versionLabel.endsWith('通过'),
  );
  return editions[isFormer && !source.isRepealed ? at + 1 : at] ?? UNTRACED;
}

/** The number that an edition's article has in the text that shows it. */
export const shownNumber = ({ deleted }: Edition, number: number): number =>
  deleted && number > deleted ? number - 1 : number;

/** Its number of articles; 0 if we cannot show them. */
export const lengthOf = ({ today, earlier, deleted }: Edition): number =>
  ((today ?? earlier)?.articleCount ?? 0) + (deleted ? 1 : 0);
