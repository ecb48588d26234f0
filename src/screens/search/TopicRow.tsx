import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SectionHeader } from '../../components/Headers';
import { Icon } from '../../components/Icon';
import { expandedState } from '../../components/spokenState';
import { Tappable } from '../../components/Tappable';
import { GUTTER } from '../../components/theme/tokens';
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
        <Tappable
          label={words.more}
          {...expandedState(row.isOpen)}
          onPress={() => onMore(!row.isOpen)}
          style={styles.more}
        >
          <AppText variant="small" tone="accent" style={styles.moreTitle}>
            {words.more}
          </AppText>
          <Icon name={row.isOpen ? 'up' : 'down'} tone="accent" size={16} />
        </Tappable>
      );
  }
}

const styles = StyleSheet.create({
  more: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 4,
    paddingHorizontal: GUTTER,
  },
  moreTitle: { flexShrink: 1 },
});
