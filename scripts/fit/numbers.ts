export const sum = (values: Iterable<number>): number =>
  [...values].reduce((a, b) => a + b, 0);

export const round = (value: number, digits: number): number =>
  Number(value.toFixed(digits));
