import { toChineseNumeral } from '../../utils/text/numerals';
import type { EarlierArticle } from '../../utils/statute/earlierLaws';
import type { Article, EarlierLaw, Law } from '../../utils/statute/entities';
import type { Library } from '../../utils/statute/library';
import {
  earlierWords,
  successionWords,
} from '../../utils/wording/screens/earlier';
import { storeWording } from '../../utils/wording/store';

const versionOf = (law: EarlierLaw | Law): string =>
  `《${law.title}》（${law.versionLabel}）`;

/** Each text whole and unmarked under its version and status, so that neither passes for the other. */
export function comparisonText(
  library: Library,
  { law, number }: EarlierArticle,
  earlierText: string,
  successors: Article[],
): string {
  const today = library.lawOf({ lawId: law.replacedBy });
  const words = successionWords(law, today);
  const passages = successors.map(
    ({ label, text }) =>
      `【${earlierWords.current}】${versionOf(today)}${label}\n${text}`,
  );
  return [
    `【${words.status}，${words.replacement}】${versionOf(law)}第${toChineseNumeral(number)}条\n${earlierText}`,
    ...(passages.length > 0 ? passages : [words.noCounterpart]),
    `${earlierWords.copiedCaveat}\n${storeWording.snapshotLine(today.retrievedOn)}`,
  ].join('\n\n');
}
