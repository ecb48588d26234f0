/** Each two adjacent characters, in order. Shared pairs tell how alike two Chinese texts are. */
export function characterPairs(text: string): string[] {
  const pairs: string[] = [];
  for (let end = 2; end <= text.length; end++) {
    pairs.push(text.slice(end - 2, end));
  }
  return pairs;
}
