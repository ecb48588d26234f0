import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { SectionHeader } from '../../components/Headers';
import { SCROLLER_PROPS } from '../../components/List';
import { GUTTER } from '../../components/theme/tokens';
import { spoken } from '../../utils/text/format';
import { ui } from '../../utils/wording/ui';
import { ChipRows } from './ChipRows';
import { RecentSearches } from './RecentSearches';
import { TopicIndex } from './TopicIndex';

const words = ui.search;

interface SuggestionsProps {
  onRepeat(query: string, lawId: string | null): void;
  onTry(query: string, lawId: null): void;
}

/** What the empty tab offers. */
export function Suggestions({
  onRepeat,
  onTry,
}: SuggestionsProps): ReactElement {
  const page = useRef<ScrollView>(null);
  useScrollToTop(page);
  return (
    <ScrollView ref={page} testID="suggestions" {...SCROLLER_PROPS}>
      <RecentSearches onPick={onRepeat} />
      <SectionHeader title={words.examplesTitle} />
      <ChipRows>
        {words.examples.map(([query, kind]) => (
          <Chip
            key={query}
            title={query}
            note={kind}
            label={spoken(words.tryOut(query), kind)}
            onPress={() => onTry(query, null)}
          />
        ))}
      </ChipRows>
      <AppText
        variant="caption"
        tone="muted"
        style={{ paddingHorizontal: GUTTER, paddingVertical: 8 }}
      >
        {words.pasteHint}
      </AppText>
      <TopicIndex onSearch={onTry} />
    </ScrollView>
  );
}
