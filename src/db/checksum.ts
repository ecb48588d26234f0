// Hermes and browsers have it, but React Native's types lack it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const ODD_MULTIPLIER = 1000003;

/**
 * Detects accidental damage. Native encoding and four bytes a step keep it cheap where there is no JIT.
 * Each step is reversible, so a change within one word always changes the result.
 */
export function checksum(texts: readonly string[]): string {
  let sum = 0;
  for (const text of texts) {
    // The padding lets whole words reach the text's last byte.
    const bytes = new TextEncoder().encode(`${text}   `);
    const count = bytes.length >> 2;
    const words = new Int32Array(bytes.buffer, bytes.byteOffset, count);
    sum ^= bytes.length;
    for (let index = 0; index < count; index++) {
      sum = ((sum ^ (sum >>> 15)) * ODD_MULTIPLIER + (words[index] ?? 0)) | 0;
    }
  }
  return (sum >>> 0).toString(16);
}
