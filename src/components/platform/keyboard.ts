// Hardware keys matter on the web only; see keyboard.web.ts.

/** Props that make a control focusable and press it on a key. */
export const pressOnKey: (
  key: 'Enter' | ' ',
  press: () => void,
) => object = () => ({});

type Key =
  'ArrowLeft' | 'ArrowRight' | 'ArrowUp' | 'ArrowDown' | 'Escape' | '/';

/** Keys that act wherever the focus is, except in a text field or a sheet. A handler that returns false leaves its key to the browser. */
export const useKeys: (
  isOn: boolean,
  handlers: Partial<Record<Key, () => unknown>>,
) => void = () => {};

/** Gives the focus to the control with this spoken label, once it is drawn. */
export const focusControl: (label: string) => void = () => {};
