import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/Headers';
import { FoldRow } from '../../components/rows/FoldRow';
import { ui } from '../../utils/wording/ui';
import type { Leave } from './ResultEntry';
import type { Frame } from './resultRows';
import { TopicChips } from './TopicChips';

const words = ui.search;

interface TopicRowProps {
  row: Frame;
  onSearch(query: string, lawId: null): void;
  onMore(isOpen: boolean): void;
  leave: Leave;
}

export function TopicRow({
  row,
  onSearch,
  onMore,
  leave,
}: TopicRowProps): ReactElement {
  switch (row.kind) {
    case 'topic':
      return (
        <SectionHeader title={words.topic(row.title)}>
          {row.articleIds.length > 1 && (
            <Button
              look="plain"
              title={words.openTogether}
              onPress={() =>
                leave().articleSet({
                  articleIds: row.articleIds,
                  title: row.title,
                })
              }
            />
          )}
        </SectionHeader>
      );
    case 'nearTopics':
      return (
        <>
          <SectionHeader title={words.nearTopics} />
          <TopicChips topics={row.topics} onSearch={onSearch} />
        </>
      );
    case 'more':
      return (
        <FoldRow
          title={words.more}
          tone="accent"
          isOpen={row.isOpen}
          onToggle={onMore}
        />
      );
  }
}
