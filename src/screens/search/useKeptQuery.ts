import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

type Asked = [query: string, lawId: string | null];

/** By the screen's navigation object, which outlasts its views. */
const asked = new WeakMap<object, Asked>();

/** Asks again when the screen is mounted anew, as it is when a phone is first unfolded. */
export function useKeptQuery(
  [query, lawId]: Asked,
  show: (...again: Asked) => void,
): void {
  const screen = useNavigation();
  const restore = useEffectEvent(() => {
    const before = asked.get(screen);
    if (before) show(...before);
  });
  useEffect(() => restore(), []);
  useEffect(
    () => void asked.set(screen, [query, lawId]),
    [lawId, query, screen],
  );
}
