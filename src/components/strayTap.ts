import type { GestureResponderEvent } from 'react-native';
import { mouseClickAt } from './platform/mouse';

const DOUBLE_TAP_MS = 400;
const SAME_SPOT = 32;

interface Tap {
  x: number;
  y: number;
  time: number;
  control: unknown;
  label: string;
}

let lastTap: Tap | undefined;

function hitsSomethingElse(first: Tap, second: Tap): boolean {
  return (
    second.time - first.time < DOUBLE_TAP_MS &&
    Math.hypot(second.x - first.x, second.y - first.y) < SAME_SPOT &&
    (second.control !== first.control || second.label !== first.label)
  );
}

/**
 * Every press handler asks this once, and does nothing for a stray tap: the end of a drag, or the
 * second of a double tap whose control has gone or changed its label. Taps on one that stays all count.
 */
export function isStrayTap(event?: GestureResponderEvent, label = ''): boolean {
  // A key or a screen reader presses at no place.
  if (!event?.nativeEvent?.pageX) return false;
  const { pageX: x, pageY: y, timestamp } = event.nativeEvent;
  const time = timestamp ?? event.timeStamp;
  const tap = { x, y, time, control: event.currentTarget, label };

  const click = mouseClickAt(time);
  if (click && click.travel > SAME_SPOT) return true;
  if (click?.count !== 1 && lastTap && hitsSomethingElse(lastTap, tap)) {
    return true;
  }
  lastTap = tap;
  return false;
}
