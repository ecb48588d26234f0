import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { useActions, useIsFavorite } from '../../store';
import { spoken } from '../../utils/text/format';
import type { Article } from '../../utils/statute/entities';
import { ui } from '../../utils/wording/ui';
import { usePosition } from './position';
import type { Position } from './position';

interface StarProps {
  isFavorite: boolean;
  /** Among several stars, each is quieter and speaks its article's label. */
  name?: string;
  article(): Article;
}

function Star({ isFavorite, name, article }: StarProps): ReactElement {
  const { addFavorite, removeFavorite } = useActions();
  const emptyTone = name ? 'muted' : 'text';
  return (
    <IconButton
      name="star"
      tone={isFavorite ? 'accent' : emptyTone}
      filled={isFavorite}
      label={spoken(
        isFavorite ? ui.reader.unfavorite : ui.reader.favorite,
        name,
      )}
      onPress={() => (isFavorite ? removeFavorite : addFavorite)(article())}
    />
  );
}

export function FavoriteStar({
  article,
  named,
}: {
  article: Article;
  named?: boolean;
}): ReactElement {
  return (
    <Star
      isFavorite={useIsFavorite(article.id)}
      name={named ? article.label : undefined}
      article={() => article}
    />
  );
}

/** The Reader's star, which a turn redraws only if it fills or empties. */
export function PageStar({ position }: { position: Position }): ReactElement {
  const id = usePosition(position, page => page.article.id);
  return (
    <Star
      isFavorite={useIsFavorite(id)}
      article={() => position.get().article}
    />
  );
}
