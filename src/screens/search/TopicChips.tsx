import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { spoken } from '../../utils/text/format';
import type { Topic } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';
import { ChipRows } from './ChipRows';

interface TopicChipsProps {
  topics: readonly Topic[];
  /** A search for a topic's title gives that topic. */
  onSearch(query: string, lawId: null): void;
}

export function TopicChips({
  topics,
  onSearch,
}: TopicChipsProps): ReactElement {
  return (
    <ChipRows>
      {topics.map(({ title, articleIds }) => {
        const note = articleIds.length === 0 ? ui.search.notOurs : undefined;
        return (
          <Chip
            key={title}
            title={title}
            note={note}
            label={spoken(ui.search.topic(title), note)}
            onPress={() => onSearch(title, null)}
          />
        );
      })}
    </ChipRows>
  );
}
