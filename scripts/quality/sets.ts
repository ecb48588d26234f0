import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

const rowSchema = z.object({
  query: z.string(),
  law: z.string().nullable().default(null),
  expected: z.array(z.string()).default([]),
});

export type Row = z.infer<typeof rowSchema>;

/** Every third row of a set is held out of tuning. */
export function readSet(
  dir: string,
  name: string,
): [tuning: Row[], heldOut: Row[]] {
  const file = join(dir, `${name}.jsonl`);
  const rows = readFileSync(file, 'utf8')
    .split('\n')
    .flatMap((line, at) => {
      if (line.trim() === '') return [];
      try {
        return rowSchema.parse(JSON.parse(line.trim()));
      } catch {
        throw new Error(
          `${file}:${at + 1}: expected {"query": text, "expected": [texts]}`,
        );
      }
    });
  return [
    rows.filter((_, at) => at % 3 !== 2),
    rows.filter((_, at) => at % 3 === 2),
  ];
}
