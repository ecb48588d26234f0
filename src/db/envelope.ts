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

export function wrap(data: unknown, v = 1): string {
  return JSON.stringify({ v, data });
}

export function unwrap(raw: string): { v?: unknown; data?: unknown } {
  return fieldsOf(parseJson(raw));
}
