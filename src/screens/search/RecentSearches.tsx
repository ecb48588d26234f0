import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/Headers';
import { MessagePage } from '../../components/Message';
import { EntryRow } from '../../components/rows/EntryRow';
import { useActions, useLibrary, useRecentSearches } from '../../store';
import { excerpt } from '../../utils/format';
import { ui } from '../../utils/wording/ui';

interface RecentSearchesProps {
  onPick(query: string, lawId: string | null): void;
}

export function RecentSearches({ onPick }: RecentSearchesProps): ReactElement {
  const library = useLibrary();
  const searches = useRecentSearches(useIsFocused());
  const { clearRecentSearches } = useActions();
  if (searches.length === 0) {
    return (
      <MessagePage
        icon="search"
        title={ui.search.introTitle}
        hint={ui.search.intro}
      />
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <SectionHeader title={ui.search.recent}>
        <Button
          look="plain"
          title={ui.clear}
          label={ui.search.clearRecent}
          onPress={clearRecentSearches}
        />
      </SectionHeader>
      {searches.map(({ query, lawFilter }) => (
        <EntryRow
          key={`${lawFilter} ${query}`}
          title={excerpt(query)}
          context={library.law(lawFilter ?? '')?.shortTitle}
          onPress={() => onPick(query, lawFilter)}
        />
      ))}
    </ScrollView>
  );
}
