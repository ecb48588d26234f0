import { useKeys } from './keyboard';
import type * as Native from './rowKeys';

export const rowProps: typeof Native.rowProps = article => ({
  dataSet: { row: article ? (article.isOpen ? 'open' : 'article') : 'other' },
});

/** An article may have several rows, so the one that was reached last counts. */
let reached: EventTarget | null = null;
document.addEventListener('focusin', ({ target }) => {
  if ((target as Element).matches?.('[data-row]')) reached = target;
});

const topOf = (element: Element): number => element.getBoundingClientRect().top;

function isInView(row: Element): boolean {
  const { left, top, width, height } = row.getBoundingClientRect();
  return row.contains(
    document.elementFromPoint(left + width / 2, top + height / 2),
  );
}

/** The row next to the focused or the open one. Without either, the first in view. */
function rowAfter(list: Element, step: -1 | 1): HTMLElement | undefined {
  const rows = [...list.querySelectorAll<HTMLElement>('[data-row]')].sort(
    (a, b) => topOf(a) - topOf(b),
  );
  const open = rows.filter(row => row.dataset.row === 'open');
  const from =
    rows.find(row => row === document.activeElement) ??
    // The star or 通读 at a row's end.
    rows.find(row => row.nextElementSibling === document.activeElement) ??
    open.find(row => row === reached) ??
    open[0];
  return from ? rows[rows.indexOf(from) + step] : rows.find(isInView);
}

let isStepping = false;
for (const type of ['keydown', 'pointerdown'])
  document.addEventListener(type, () => (isStepping = false), true);

/** The last thing that the user did was to move to a row by key, so the focus should stay there. */
export const isSteppingThroughRows = (): boolean => isStepping;

/** A page turn moves the mark, and the keys go on from there. */
function leaveOpenRow(): false {
  document.querySelector<HTMLElement>('[data-row=open]:focus')?.blur();
  return false;
}

export const useRowKeys: typeof Native.useRowKeys = ({
  isOn,
  needsFocus,
  opens,
}) => {
  const move = (step: -1 | 1) => (): boolean => {
    const list = document.querySelector(
      '[data-scene=list]:not([data-covered])',
    );
    const focused = document.activeElement as HTMLElement;
    // A text that scrolls and has the focus itself keeps the keys.
    const isScroller =
      focused.tabIndex === 0 && focused.scrollHeight > focused.clientHeight;
    if (!list || (!list.contains(focused) && (needsFocus || isScroller)))
      return false;
    const row = rowAfter(list, step);
    isStepping = true;
    row?.focus({ preventScroll: true });
    row?.scrollIntoView({ block: 'nearest' });
    if (opens && row?.dataset.row === 'article') row.click();
    return true;
  };
  useKeys(isOn, {
    ArrowUp: move(-1),
    ArrowDown: move(1),
    ArrowLeft: leaveOpenRow,
    ArrowRight: leaveOpenRow,
  });
};
