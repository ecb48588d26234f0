import { useEffect } from 'react';
import { useActions, useLibrary } from '../../store';
import { spoken } from '../../utils/text/format';
import type { Position } from './position';

/** Longer than a held key's repeat. */
const PAUSE_MS = 100;

/** Saves the article as read when this turns on, and each one turned to. */
export function useRecording(position: Position, isOn: boolean): void {
  const { recordReading } = useActions();
  useEffect(() => {
    if (!isOn) return;
    const record = (): void => recordReading(position.get().article);
    record();
    return position.subscribe(record);
  }, [isOn, position, recordReading]);
}

/** Says where the user is. Of a quick run of turns it says the first and the last. */
export function useAnnouncing(position: Position, isOn: boolean): void {
  const library = useLibrary();
  const { announce } = useActions();
  useEffect(() => {
    if (!isOn) return;
    const say = (): void => {
      const { article } = position.get();
      const path = library.pathTo(article.tocNodeId).map(node => node.title);
      announce(
        spoken(library.lawOf(article).shortTitle, ...path, article.label),
      );
    };
    say();
    let turnedAt = -Infinity;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = position.subscribe(() => {
      clearTimeout(timer);
      if (Date.now() - turnedAt > PAUSE_MS) say();
      else timer = setTimeout(say, PAUSE_MS);
      turnedAt = Date.now();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [announce, isOn, library, position]);
}
