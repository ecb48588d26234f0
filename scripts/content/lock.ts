import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { decodeText } from './files';

const text = z.string().trim().min(1);
const positive = z.int().positive();

const pinnedFileSchema = z.strictObject({
  path: z
    .string()
    .regex(/^([\w-]+\/)*[\w-]+\.md$/, 'Expected a relative path to a .md file'),
  sha256: z.hash('sha256').toLowerCase(),
});

const lockedLawSchema = z
  .strictObject({
    id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
    order: positive,
    title: text,
    shortTitle: text,
    abbreviation: text,
    badge: z.string().length(1),
    aliases: z.array(text),
    versionLabel: text,
    adoptedOn: z.iso.date(),
    effectiveOn: z.iso.date(),
    articleCount: positive,
    repealingArticleNo: positive.optional(),
    sourceName: text,
    sourceUrl: z.httpUrl(),
    retrievedOn: z.iso.date(),
    summary: text,
    files: z.array(pinnedFileSchema).min(1),
  })
  .refine(law => (law.repealingArticleNo ?? 1) <= law.articleCount, {
    path: ['repealingArticleNo'],
    message: 'The law has no such article',
  });

/** What no two laws may share. */
function claimsOf(law: LockedLaw): Set<string> {
  const names = [law.title, law.shortTitle, law.abbreviation, ...law.aliases];
  return new Set([
    `the id ${law.id}`,
    `the order ${law.order}`,
    ...names.map(name => `the name ${name.toLowerCase()}`),
  ]);
}

const lawsSchema = z
  .array(lockedLawSchema)
  .min(1)
  .superRefine((laws, context) =>
    laws
      .flatMap(law => [...claimsOf(law)])
      .filter((claim, index, claims) => claims.indexOf(claim) < index)
      .forEach(claim => context.addIssue(`Two laws have ${claim}`)),
  );

const lockSchema = z.strictObject({
  repository: z.httpUrl(),
  commit: z.hash('sha1'),
  downloadFrom: z.array(z.url().endsWith('/')).min(1),
  laws: lawsSchema,
});

export type PinnedFile = z.infer<typeof pinnedFileSchema>;
export type LockedLaw = z.infer<typeof lockedLawSchema>;
export type Lock = z.infer<typeof lockSchema>;

function readJson<T>(path: string, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(decodeText(readFileSync(path))));
  } catch (cause) {
    const problem =
      cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`${path} is not valid:\n${problem}`, { cause });
  }
}

export function readLock(path: string): Lock {
  return readJson(path, lockSchema);
}

/** The sample has no upstream, so its lock file is the list of laws alone. */
export function readSampleLaws(path: string): LockedLaw[] {
  return readJson(path, lawsSchema);
}
