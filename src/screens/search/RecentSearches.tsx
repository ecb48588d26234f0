import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { SectionHeader } from '../../components/Headers';
import { useActions, useLibrary, useRecentSearches } from '../../store';
import { excerpt, spoken } from '../../utils/text/format';
import { ui } from '../../utils/wording/ui';
import { ChipRows } from './ChipRows';

const SHOWN_LENGTH = 16;

interface RecentSearchesProps {
  onPick(query: string, lawId: string | null): void;
}

export function RecentSearches({
  onPick,
}: RecentSearchesProps): ReactElement | null {
  const library = useLibrary();
  const searches = useRecentSearches();
  const { clearRecentSearches } = useActions();
  if (searches.length === 0) return null;
  return (
    <>
      <SectionHeader title={ui.search.recent}>
        <Button
          look="plain"
          title={ui.clear}
          label={ui.search.clearRecent}
          onPress={clearRecentSearches}
        />
      </SectionHeader>
      <ChipRows>
        {searches.map(({ query, lawFilter }, index) => {
          const law = library.law(lawFilter ?? '');
          return (
            <Chip
              key={index}
              title={excerpt(query, SHOWN_LENGTH)}
              note={law?.abbreviation}
              label={spoken(excerpt(query), law?.shortTitle)}
              onPress={() => onPick(query, lawFilter)}
            />
          );
        })}
      </ChipRows>
    </>
  );
}
