export type Fields = Record<string, unknown>;

/** The value's fields; none when it is no object. */
export function fieldsOf(value: unknown): Fields {
  return typeof value === 'object' && value !== null ? (value as Fields) : {};
}

/** Undefined when the text is no JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** What a key holds, as text that can be searched and backed up. */
export function textOf(held: unknown): string {
  if (typeof held === 'string') return held;
  try {
    return JSON.stringify(held ?? null);
  } catch {
    return String(held);
  }
}

export function wrap(data: unknown, v = 1, edition?: string): string {
  return JSON.stringify({ v, edition, data });
}

export function unwrap(raw: string): Fields {
  return fieldsOf(parseJson(raw));
}

const WHOLE_FIELD =
  /"(\w+)":\s*("(?:[^"\\]|\\.)*"|true|false|null|[\d.]+(?=\s*[,}]))/g;

/** The objects of damaged JSON, each with those of its plain fields that are whole. */
export function legibleObjects(raw: string): Fields[] {
  return raw
    .split('{')
    .slice(1)
    .map(piece =>
      Object.fromEntries(
        [...piece.matchAll(WHOLE_FIELD)].map(([, name, value = '']) => [
          name,
          parseJson(value),
        ]),
      ),
    );
}
