import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import type { ReactElement } from 'react';
import { SectionHeader, TabHeader } from '../components/Headers';
import { IconButton } from '../components/IconButton';
import { List } from '../components/List';
import { MessagePage } from '../components/Message';
import { EntryRow } from '../components/rows/EntryRow';
import { SwipeToRemove } from '../components/rows/SwipeToRemove';
import { useActions, useFavorites, useLibrary } from '../store';
import type { Article } from '../utils/statute/entities';
import { counted, excerpt, formatDate, spoken } from '../utils/format';
import { ui } from '../utils/wording/ui';
import type { ScreenProps } from './navigation/routes';
import { useGoToLibrary } from './navigation/useGoToLibrary';

type Row = { key: string } & (
  | { kind: 'law'; title: string }
  | { kind: 'favorite'; article: Article; createdAt: string }
);

export function FavoritesScreen({
  navigation,
}: ScreenProps<'Favorites'>): ReactElement {
  const library = useLibrary();
  const favorites = useFavorites(useIsFocused());
  const { removeFavorite } = useActions();
  const goToLibrary = useGoToLibrary();

  const rows = useMemo(
    () =>
      library.laws.flatMap((law): Row[] => {
        const saved = favorites
          .filter(({ article }) => article.lawId === law.id)
          .map((item): Row => ({
            ...item,
            kind: 'favorite',
            key: item.article.id,
          }));
        const title = counted(law.shortTitle, saved.length);
        return saved.length > 0
          ? [{ kind: 'law', key: law.id, title }, ...saved]
          : [];
      }),
    [favorites, library],
  );

  const renderItem = useCallback(
    ({ item }: { item: Row }): ReactElement => {
      if (item.kind === 'law') return <SectionHeader title={item.title} />;
      const { article, createdAt } = item;
      const remove = (): void => removeFavorite(article, { undoable: true });
      return (
        <SwipeToRemove
          itemId={article.id}
          title={ui.reader.unfavorite}
          onRemove={remove}
        >
          {unlessSwiped => (
            <EntryRow
              title={article.label}
              snippet={excerpt(article.text)}
              footnote={ui.favorites.savedOn(formatDate(createdAt))}
              onPress={unlessSwiped(() =>
                navigation.navigate('Reader', { articleId: article.id }),
              )}
              accessory={
                <IconButton
                  name="star"
                  tone="accent"
                  filled
                  label={spoken(
                    ui.reader.unfavorite,
                    library.lawOf(article).shortTitle + article.label,
                  )}
                  onPress={unlessSwiped(remove)}
                />
              }
            />
          )}
        </SwipeToRemove>
      );
    },
    [library, navigation, removeFavorite],
  );

  return (
    <>
      <TabHeader title={ui.tabs.favorites} />
      {rows.length > 0 ? (
        <List testID="favorites" data={rows} renderItem={renderItem} />
      ) : (
        <MessagePage
          icon="star"
          title={ui.favorites.empty}
          hint={ui.favorites.emptyHint}
          action={{ title: ui.favorites.toLibrary, onPress: goToLibrary }}
        />
      )}
    </>
  );
}
