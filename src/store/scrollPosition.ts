import { use, useEffect, useState } from 'react';
import { IsShown } from '../utils/IsShown';
import type { ScrollSpot } from '../utils/records';
import { useActions, useDisclaimerAccepted } from './hooks';
import { useStore } from './StoreProvider';

const REST_MS = 300;

class RestingPosition {
  private unsaved?: ScrollSpot;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly save: (spot: ScrollSpot) => void) {}

  readonly move = (spot: ScrollSpot): void => {
    this.unsaved = spot;
    clearTimeout(this.timer);
    this.timer = setTimeout(this.rest, REST_MS);
  };

  readonly rest = (): void => {
    clearTimeout(this.timer);
    if (this.unsaved) this.save(this.unsaved);
    this.unsaved = undefined;
  };
}

interface ScrollPosition {
  start: ScrollSpot;
  /** Saved once the scrolling rests or the screen is left. */
  move(spot: ScrollSpot): void;
}

/** A law's 通读 position. Resumed at the article where it was left, it starts at the very line. */
export function useScrollPosition(
  opened: ScrollSpot,
  isResumed?: boolean,
): ScrollPosition {
  const { records } = useStore();
  const { recordScrollPlace } = useActions();
  const isAdmitted = useDisclaimerAccepted();
  const isShown = use(IsShown);
  const [start] = useState(() => {
    const saved = records.scrollPlaces.shown
      .get()
      .find(({ articleId }) => articleId === opened.articleId);
    return (isResumed && saved) || opened;
  });
  const [position] = useState(() => new RestingPosition(recordScrollPlace));
  useEffect(() => {
    if (isAdmitted) recordScrollPlace(start);
  }, [isAdmitted, recordScrollPlace, start]);
  useEffect(() => (isShown ? position.rest : undefined), [isShown, position]);
  return { start, move: position.move };
}
