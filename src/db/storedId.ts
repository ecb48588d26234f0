const STORED_ID = /^([a-z][\w-]*)-(\d+)(?:@(\w+))?$/;

interface StoredId {
  lawId: string;
  number: number;
  /** Only in a hidden id. */
  textDigest?: string;
}

export function parseStoredId(id: unknown): StoredId | undefined {
  const [, lawId, number, textDigest] =
    (typeof id === 'string' && STORED_ID.exec(id)) || [];
  return lawId ? { lawId, number: Number(number), textDigest } : undefined;
}

/** An id that no article has, for a record whose text has left the library. The digest finds it again. */
export function hiddenId(articleId: string, textDigest: string): string {
  return `${articleId}@${textDigest}`;
}
