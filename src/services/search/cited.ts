import type {
  SearchNotice,
  SearchResult,
} from '../../utils/search/searchTypes';
import { MAX_QUESTION_LENGTH } from '../../utils/search/queryLimits';
import type { Library } from '../../utils/statute/library';
import { searchWording } from '../../utils/wording/search';
import type { CitationReading } from '../citations';
import { countByLaw } from './lawCounts';

type CitedGroups = Pick<
  SearchResult,
  'direct' | 'earlier' | 'contents' | 'countByLaw' | 'notices' | 'document'
>;

function remarksOn({ document, isCitation }: CitationReading): SearchNotice[] {
  if (document?.favorites === 'incomplete')
    return [{ message: searchWording.incompleteFavorites }];
  return document && !document.favorites && !isCitation
    ? [{ message: searchWording.citationsOnly(MAX_QUESTION_LENGTH) }]
    : [];
}

/** The groups of a result that the citations alone give. */
export function citedGroups(
  library: Library,
  reading: CitationReading,
  lawId: string | null,
): CitedGroups {
  const isShown = (id: string): boolean => id === (lawId ?? id);
  return {
    direct: reading.direct,
    earlier: reading.earlier.filter(({ law }) => isShown(law.replacedBy)),
    contents: reading.contents.filter(node => isShown(node.lawId)),
    countByLaw: countByLaw(library, reading),
    notices: [...remarksOn(reading), ...reading.notices],
    document: reading.document,
  };
}
