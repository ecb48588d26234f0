import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { decodeText } from './files';

const text = z.string().trim().min(1);
const positive = z.int().positive();

const pinnedFileSchema = z.strictObject({
  path: z
    .string()
    .regex(
      /^([\p{L}\w-]+\/)*[\p{L}\w-]+\.md$/u,
      'Expected a relative path to a .md file',
    ),
  sha256: z.hash('sha256').toLowerCase(),
});

const pinnedLawSchema = z.strictObject({
  id: text,
  title: text,
  shortTitle: text,
  versionLabel: text,
  adoptedOn: z.iso.date(),
  articleCount: positive,
  sourceName: text,
  sourceUrl: z.httpUrl(),
  retrievedOn: z.iso.date(),
  files: z.array(pinnedFileSchema).min(1),
});

const lockedLawSchema = pinnedLawSchema
  .extend({
    id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
    order: positive,
    abbreviation: text,
    badge: z.string().length(1),
    aliases: z.array(text),
    effectiveOn: z.iso.date(),
    repealingArticleNo: positive.optional(),
    summary: text,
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

const earlierLawSchema = pinnedLawSchema.extend({
  // The year keeps its article ids apart from those of today's laws.
  id: z.string().regex(/^([a-z]+-)+\d{4}$/),
  replacedBy: text,
  replacedOn: z.iso.date(),
});

const earlierLawsSchema = z
  .array(earlierLawSchema)
  .refine(
    laws => new Set(laws.map(law => law.id)).size === laws.length,
    'Two laws have the same id',
  );

const lockSchema = z.strictObject({
  repository: z.httpUrl(),
  commit: z.hash('sha1'),
  downloadFrom: z.array(z.url().endsWith('/')).min(1),
  laws: lawsSchema,
});

export type PinnedFile = z.infer<typeof pinnedFileSchema>;
export type PinnedLaw = z.infer<typeof pinnedLawSchema>;
export type LockedLaw = z.infer<typeof lockedLawSchema>;
export type LockedEarlierLaw = z.infer<typeof earlierLawSchema>;
export type Lock<Law> = Omit<z.infer<typeof lockSchema>, 'laws'> & {
  laws: Law[];
};

function readJson<T>(path: string, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(decodeText(readFileSync(path))));
  } catch (cause) {
    const problem =
      cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new Error(`${path} is not valid:\n${problem}`, { cause });
  }
}

export function readLock(path: string): Lock<LockedLaw> {
  return readJson(path, lockSchema);
}

export function readEarlierLock(path: string): Lock<LockedEarlierLaw> {
  return readJson(path, lockSchema.extend({ laws: earlierLawsSchema }));
}

/** The sample has no upstream, so its lock files are the lists of laws alone. */
export function readSampleLaws(path: string): LockedLaw[] {
  return readJson(path, lawsSchema);
}

export function readSampleEarlierLaws(path: string): LockedEarlierLaw[] {
  return readJson(path, earlierLawsSchema);
}
