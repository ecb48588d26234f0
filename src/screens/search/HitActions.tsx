import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useActions, useLibrary } from '../../store';
import type { ArticleTarget } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';
import { setOf } from '../navigation/routes';
import type { Leave } from './ResultEntry';

interface HitActionsProps {
  hits: ArticleTarget[];
  leave: Leave;
  /** In place of 全部收藏. */
  children?: ReactNode;
}

/** What can be done with several articles at once. */
export function HitActions({
  hits,
  leave,
  children,
}: HitActionsProps): ReactElement {
  const library = useLibrary();
  const { addFavorites } = useActions();
  const articleIds = [...new Set(hits.map(hit => hit.articleId))];
  return (
    <View style={styles.actions}>
      {children ?? (
        <Button
          look="plain"
          title={ui.search.favoriteAll}
          onPress={() =>
            addFavorites(articleIds.flatMap(id => library.article(id) ?? []))
          }
        />
      )}
      {articleIds.length > 1 && (
        <Button
          look="plain"
          title={ui.search.openTogether}
          onPress={() => leave().articleSet(setOf(hits))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
});
