import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { TabHeader } from '../components/Headers';
import { List } from '../components/List';
import { ArticleRow } from '../components/rows/ArticleRow';
import { TextSheet } from '../components/TextSheet';
import { useActions, useLibrary, useRecentReads } from '../store';
import { formatDateTime } from '../utils/text/format';
import { UNKNOWN_TIME } from '../utils/records';
import type { RecentRead } from '../utils/records';
import { ui } from '../utils/wording/ui';
import { useOpen } from './navigation/useOpen';
import { useTabList } from './navigation/useTabList';
import { NoRecords } from './NoRecords';

/** While an article is open beside the list, its rows keep their order, or each would leave the finger that opens it. */
function useSteady<Read extends RecentRead>(reads: Read[]): Read[] {
  const isOnTop = useIsFocused();
  const [held, setHeld] = useState(reads);
  if (isOnTop && held !== reads) setHeld(reads);
  const rankOf = ({ articleId }: Read): number =>
    held.findIndex(read => read.articleId === articleId);
  return [...reads].sort((a, b) => rankOf(a) - rankOf(b));
}

export function RecentScreen(): ReactElement {
  const library = useLibrary();
  const reads = useSteady(useRecentReads());
  const { clearRecentReads } = useActions();
  const open = useOpen();
  const [isConfirming, setConfirming] = useState(false);
  const rows = reads.map(read => ({
    ...read,
    kind: 'read',
    key: read.articleId,
  }));
  const list = useTabList();

  return (
    <>
      <TabHeader title={ui.recent.title}>
        {rows.length > 0 && (
          <Button
            look="plain"
            variant="barLabel"
            title={ui.clear}
            label={ui.recent.clear}
            onPress={() => setConfirming(true)}
          />
        )}
      </TabHeader>
      {rows.length > 0 ? (
        <List
          ref={list}
          testID="recent"
          data={rows}
          renderRow={({ article, openedAt }) => (
            <ArticleRow
              article={article}
              context={library.lawOf(article).shortTitle}
              footnote={
                openedAt === UNKNOWN_TIME
                  ? ui.unknownTime
                  : formatDateTime(openedAt)
              }
              onPress={() => open.reader({ articleId: article.id })}
            />
          )}
        />
      ) : (
        <NoRecords icon="clock" words={ui.recent} />
      )}
      {isConfirming && (
        <TextSheet
          title={ui.recent.confirm}
          paragraphs={[ui.recent.confirmHint]}
          cancelTitle={ui.cancel}
          confirm={{ title: ui.clear, onPress: clearRecentReads }}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
