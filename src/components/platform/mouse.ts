export interface MouseClick {
  /** 2 for the second of a double click. */
  count: number;
  /** How far the mouse moved while its button was down. */
  travel: number;
}

/** The click that ended at this event time, if a mouse made it. */
export const mouseClickAt: (time: number) => MouseClick | undefined = () =>
  undefined;
