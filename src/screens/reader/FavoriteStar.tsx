import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { useActions, useIsFavorite } from '../../store';
import type { Article } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';

export function FavoriteStar({ article }: { article: Article }): ReactElement {
  const isFavorite = useIsFavorite(article.id, useIsFocused());
  const { addFavorite, removeFavorite } = useActions();
  return (
    <IconButton
      name="star"
      tone={isFavorite ? 'accent' : 'text'}
      filled={isFavorite}
      label={isFavorite ? ui.reader.unfavorite : ui.reader.favorite}
      onPress={() => (isFavorite ? removeFavorite : addFavorite)(article)}
    />
  );
}
