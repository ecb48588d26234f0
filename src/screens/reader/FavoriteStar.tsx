import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { useActions, useIsFavorite } from '../../store';
import { spoken } from '../../utils/text/format';
import type { Article } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';

interface FavoriteStarProps {
  article: Article;
  /** Among several stars, each is quieter and speaks its article's label. */
  named?: boolean;
}

export function FavoriteStar({
  article,
  named,
}: FavoriteStarProps): ReactElement {
  const isFavorite = useIsFavorite(article.id);
  const { addFavorite, removeFavorite } = useActions();
  const emptyTone = named ? 'muted' : 'text';
  return (
    <IconButton
      name="star"
      tone={isFavorite ? 'accent' : emptyTone}
      filled={isFavorite}
      label={spoken(
        isFavorite ? ui.reader.unfavorite : ui.reader.favorite,
        named && article.label,
      )}
      onPress={() => (isFavorite ? removeFavorite : addFavorite)(article)}
    />
  );
}
