// Small numbers, one to a character, so that a table of them is a string that needs no loading.

const FIRST_CODE = 0x100;

export function packNumber(value: number): string {
  return String.fromCharCode(FIRST_CODE + value);
}

/** NaN outside the string. */
export function numberAt(packed: string, at: number): number {
  return packed.charCodeAt(at) - FIRST_CODE;
}
