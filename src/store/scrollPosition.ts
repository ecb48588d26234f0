import { useEffect, useState } from 'react';
import type { Article } from '../utils/statute/entities';
import { useActions, useDisclaimerAccepted } from './hooks';

const REST_MS = 300;

class RestingPosition {
  private unsaved?: Article;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly save: (article: Article) => void) {}

  readonly move = (article: Article): void => {
    this.unsaved = article;
    clearTimeout(this.timer);
    this.timer = setTimeout(this.rest, REST_MS);
  };

  readonly rest = (): void => {
    clearTimeout(this.timer);
    if (this.unsaved) this.save(this.unsaved);
    this.unsaved = undefined;
  };
}

/**
 * Saves a law's 通读 position: where the scroll opens, and then the article
 * given to the returned function, once the scrolling rests or the screen is left.
 */
export function useScrollPosition(
  start: Article,
  isShown: boolean,
): (article: Article) => void {
  const { recordScrollPlace } = useActions();
  const isAdmitted = useDisclaimerAccepted();
  const [position] = useState(() => new RestingPosition(recordScrollPlace));
  useEffect(() => {
    if (isAdmitted) recordScrollPlace(start);
  }, [isAdmitted, recordScrollPlace, start]);
  useEffect(() => (isShown ? position.rest : undefined), [isShown, position]);
  return position.move;
}
