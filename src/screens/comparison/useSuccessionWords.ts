import { useLibrary } from '../../store';
import type { EarlierLaw } from '../../utils/statute/earlierLaws';
import { successionWords } from '../../utils/wording/screens/earlier';
import type { SuccessionWords } from '../../utils/wording/screens/earlier';

export function useSuccessionWords(law: EarlierLaw): SuccessionWords {
  const today = useLibrary().law(law.replacedBy);
  if (!today) throw new Error(`The library lacks the law ${law.replacedBy}`);
  return successionWords(law, today);
}
