import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useActions, useLibrary } from '../../store';
import type { DirectHit } from '../../utils/search/searchTypes';
import { ui } from '../../utils/wording/ui';
import { setOf } from '../navigation/routes';
import type { Leave } from './ResultEntry';

interface DirectActionsProps {
  hits: DirectHit[];
  leave: Leave;
}

/** What can be done with several direct hits at once. */
export function DirectActions({
  hits,
  leave,
}: DirectActionsProps): ReactElement {
  const library = useLibrary();
  const { addFavorites } = useActions();
  const articleIds = hits.map(hit => hit.articleId);
  return (
    <View style={styles.actions}>
      <Button
        look="plain"
        title={ui.search.favoriteAll}
        onPress={() =>
          addFavorites(articleIds.flatMap(id => library.article(id) ?? []))
        }
      />
      <Button
        look="plain"
        title={ui.search.openTogether}
        onPress={() => leave().articleSet(setOf(hits))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
});
