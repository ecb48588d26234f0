import { useLibrary } from '../../store';
import type { EarlierLaw } from '../../utils/statute/entities';
import { successionWords } from '../../utils/wording/screens/earlier';
import type { SuccessionWords } from '../../utils/wording/screens/earlier';

export function useSuccessionWords(law: EarlierLaw): SuccessionWords {
  return successionWords(law, useLibrary().lawOf({ lawId: law.replacedBy }));
}
