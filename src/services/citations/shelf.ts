import type { EarlierTexts } from '../../utils/statute/earlierLaws';
import type { Library } from '../../utils/statute/library';
import { shownNumber, type Edition } from './editions';
import type { LawNames } from './lawNames';

/** What a text is read against. */
export interface Shelf {
  library: Library;
  names: LawNames;
  earlierWording: EarlierTexts;
}

export const highestNumber = ({ laws }: Library): number =>
  Math.max(...laws.map(law => law.articleCount));

/** An edition's article, normalized; '' if we lack it. */
export function wordingOf(
  { library, earlierWording }: Shelf,
  edition: Edition,
  number: number,
): string {
  const { today, earlier, deleted } = edition;
  if (today) return library.articleByNumber(today.id, number)?.searchText ?? '';
  const texts = earlier && number !== deleted && earlierWording[earlier.id];
  return (texts && texts[shownNumber(edition, number) - 1]) || '';
}
