import type * as Native from './mouse';

const SAME_EVENT_MS = 50;

let down: PointerEvent | undefined;
let last: (Native.MouseClick & { time: number }) | undefined;

addEventListener(
  'pointerdown',
  event => {
    down = event;
    last = undefined;
  },
  true,
);
addEventListener(
  'mouseup',
  ({ pageX, pageY, detail: count, timeStamp: time }) => {
    // A finger's tap ends in a mouseup too.
    if (down?.pointerType !== 'mouse') return;
    const travel = Math.hypot(pageX - down.pageX, pageY - down.pageY);
    last = { count, travel, time };
  },
  true,
);

export const mouseClickAt: typeof Native.mouseClickAt = time =>
  last && time - last.time < SAME_EVENT_MS ? last : undefined;
