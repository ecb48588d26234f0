// Hermes (since React Native 0.74) and browsers have it, but React Native's types lack it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/**
 * Fletcher's checksum over 32-bit words, against accidental damage. Native encoding and four bytes
 * a step make it several times faster on Hermes than a loop over characters.
 */
export function checksum(texts: readonly string[]): string {
  let sum = 0;
  let sumOfSums = 0;
  for (const text of texts) {
    // The padding lets whole words reach the text's last byte.
    const bytes = new TextEncoder().encode(`${text}   `);
    const count = bytes.length >> 2;
    const words = new Int32Array(bytes.buffer, bytes.byteOffset, count);
    sum += bytes.length;
    for (let index = 0; index < count; index++) {
      sum = (sum + (words[index] as number)) | 0;
      sumOfSums = (sumOfSums + sum) | 0;
    }
  }
  return [sum, sumOfSums]
    .map(part => (part >>> 0).toString(16).padStart(8, '0'))
    .join('');
}
