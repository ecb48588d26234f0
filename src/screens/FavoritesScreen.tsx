import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { TabHeader } from '../components/Headers';
import { IconButton } from '../components/IconButton';
import { List } from '../components/List';
import { ArticleRow } from '../components/rows/ArticleRow';
import { SwipeToRemove } from '../components/rows/SwipeToRemove';
import { themedStyles } from '../components/theme/Theme';
import { GUTTER, TOUCH_TARGET } from '../components/theme/tokens';
import { useActions, useFavorites, useLibrary } from '../store';
import { counted, formatDate, spoken } from '../utils/text/format';
import { UNKNOWN_TIME } from '../utils/records';
import type { Article, Law } from '../utils/statute/entities';
import { ui } from '../utils/wording/ui';
import { useOpen } from './navigation/useOpen';
import { useTabList } from './navigation/useTabList';
import { NoRecords } from './NoRecords';

interface Section {
  law: Law;
  articles: Article[];
}

interface Saved {
  article: Article;
  createdAt: string;
}

type Row = { key: string } & (
  ({ kind: 'law' } & Section) | ({ kind: 'favorite' } & Saved)
);

/** The pinned heading is a copy, which the keyboard and screen readers pass by. */
function LawHeading({
  law,
  articles,
  isPinned,
}: Section & { isPinned: boolean }): ReactElement {
  const styles = useStyles();
  const open = useOpen();
  const articleIds = articles.map(({ id }) => id);
  return (
    <View
      aria-hidden={isPinned}
      testID={isPinned ? 'pinned-law' : undefined}
      style={[styles.heading, isPinned && styles.pinned]}
    >
      <AppText
        variant="barLabel"
        tone="muted"
        headingLevel={2}
        style={styles.title}
      >
        {counted(law.shortTitle, articles.length)}
      </AppText>
      {articles.length > 1 && (
        <Button
          look="plain"
          variant="barLabel"
          title={ui.search.openTogether}
          label={spoken(ui.search.openTogether, law.shortTitle)}
          tabIndex={isPinned ? -1 : 0}
          onPress={() => open.articleSet({ articleIds })}
        />
      )}
    </View>
  );
}

function FavoriteRow({ article, createdAt }: Saved): ReactElement {
  const name = useLibrary().nameOf(article);
  const { removeFavorite } = useActions();
  const open = useOpen();
  const remove = (): void => removeFavorite(article);
  return (
    <SwipeToRemove title={ui.reader.unfavorite} onRemove={remove}>
      <ArticleRow
        article={article}
        footnote={
          createdAt === UNKNOWN_TIME
            ? ui.unknownTime
            : ui.favorites.savedOn(formatDate(createdAt))
        }
        onPress={() => open.reader({ articleId: article.id })}
        accessory={
          <IconButton
            name="star"
            tone="accent"
            filled
            label={spoken(ui.reader.unfavorite, name)}
            onPress={remove}
          />
        }
      />
    </SwipeToRemove>
  );
}

export function FavoritesScreen(): ReactElement {
  const styles = useStyles();
  const { laws } = useLibrary();
  const favorites = useFavorites();
  const { shareFavorites } = useActions();
  const list = useTabList();

  const rows = laws.flatMap((law): Row[] => {
    const saved = favorites.filter(({ lawId }) => lawId === law.id);
    if (saved.length === 0) return [];
    const articles = saved.map(({ article }) => article);
    return [
      { kind: 'law', key: law.id, law, articles },
      ...saved.map((it): Row => ({
        ...it,
        kind: 'favorite',
        key: it.articleId,
      })),
    ];
  });

  return (
    <GestureHandlerRootView>
      <TabHeader title={ui.tabs.favorites}>
        {rows.length > 0 && (
          <Button
            look="plain"
            variant="barLabel"
            title={ui.favorites.shareAll}
            onPress={() =>
              shareFavorites(favorites.map(({ article }) => article))
            }
          />
        )}
      </TabHeader>
      {rows.length > 0 ? (
        <List
          ref={list}
          testID="favorites"
          data={rows}
          stickyHeaderIndices={rows.flatMap(({ kind }, at) =>
            kind === 'law' ? at : [],
          )}
          contentContainerStyle={styles.rows}
          renderRow={(item, isPinned) =>
            item.kind === 'law' ? (
              <LawHeading
                law={item.law}
                articles={item.articles}
                isPinned={isPinned}
              />
            ) : (
              <FavoriteRow article={item.article} createdAt={item.createdAt} />
            )
          }
        />
      ) : (
        <NoRecords icon="star" words={ui.favorites} />
      )}
    </GestureHandlerRootView>
  );
}

const useStyles = themedStyles(colors => ({
  // So that the first heading is pinned only once it has begun to leave.
  rows: { paddingTop: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    backgroundColor: colors.background,
  },
  pinned: { borderBottomWidth: 1, borderColor: colors.line },
  title: { flex: 1, paddingLeft: GUTTER },
}));
