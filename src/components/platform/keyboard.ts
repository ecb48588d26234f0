// Hardware keys matter on the web only; see keyboard.web.ts.

/** Props that make a control focusable and press it on a key. */
export const pressOnKey: (
  key: 'Enter' | ' ',
  press: () => void,
) => object = () => ({});

export const useArrowKeys: (
  enabled: boolean,
  onArrow: (step: -1 | 1) => void,
) => void = () => {};
