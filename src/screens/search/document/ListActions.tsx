import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useActions, useLibrary } from '../../../store';
import { documentWords as words } from '../../../utils/wording/screens/document';
import { ui } from '../../../utils/wording/ui';
import { setOf } from '../../navigation/routes';
import type { Leave } from '../ResultEntry';
import { tableOf, type CitedEntry } from './citedEntries';

interface ListActionsProps {
  entries: CitedEntry[];
  isFavorites: boolean;
  leave: Leave;
}

export function ListActions({
  entries,
  isFavorites,
  leave,
}: ListActionsProps): ReactElement {
  const library = useLibrary();
  const { addFavorites, copyText } = useActions();
  const articles = [...new Set(entries.flatMap(entry => entry.articles))];
  return (
    <View style={styles.actions}>
      {isFavorites ? (
        <Button
          look="plain"
          title={ui.search.favoriteAll}
          onPress={() => addFavorites(articles)}
        />
      ) : (
        <Button
          look="plain"
          title={words.copy}
          onPress={() => copyText(tableOf(library, entries))}
        />
      )}
      {articles.length > 1 && (
        <Button
          look="plain"
          title={ui.search.openTogether}
          onPress={() =>
            leave().articleSet(setOf(entries.flatMap(it => it.targets)))
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
});
