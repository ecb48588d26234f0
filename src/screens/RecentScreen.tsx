import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { TabHeader } from '../components/Headers';
import { List } from '../components/List';
import { MessagePage } from '../components/Message';
import { EntryRow } from '../components/rows/EntryRow';
import { TextSheet } from '../components/TextSheet';
import { useActions, useLibrary, useRecentReads } from '../store';
import { excerpt, formatDateTime } from '../utils/format';
import { ui } from '../utils/wording/ui';
import type { ScreenProps } from './navigation/routes';
import { useGoToLibrary } from './navigation/useGoToLibrary';

export function RecentScreen({
  navigation,
}: ScreenProps<'Recent'>): ReactElement {
  const library = useLibrary();
  const reads = useRecentReads(useIsFocused());
  const { clearRecentReads } = useActions();
  const goToLibrary = useGoToLibrary();
  const [isConfirming, setConfirming] = useState(false);
  const rows = useMemo(
    () => reads.map(read => ({ ...read, kind: 'read', key: read.article.id })),
    [reads],
  );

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
          testID="recent"
          data={rows}
          renderItem={({ item: { article, openedAt } }) => (
            <EntryRow
              title={article.label}
              context={library.lawOf(article).shortTitle}
              snippet={excerpt(article.text)}
              footnote={formatDateTime(openedAt)}
              onPress={() =>
                navigation.navigate('Reader', { articleId: article.id })
              }
            />
          )}
        />
      ) : (
        <MessagePage
          icon="clock"
          title={ui.recent.empty}
          hint={ui.recent.emptyHint}
          action={{ title: ui.favorites.toLibrary, onPress: goToLibrary }}
        />
      )}
      {isConfirming && (
        <TextSheet
          title={ui.recent.confirm}
          paragraphs={[ui.recent.confirmHint]}
          cancelTitle={ui.cancel}
          confirm={{
            title: ui.clear,
            onPress() {
              setConfirming(false);
              clearRecentReads();
            },
          }}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
