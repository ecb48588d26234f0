import { join } from 'node:path';
import type { EarlierLaw, Law } from '../../src/utils/statute/entities';
import { articleIdOf } from '../../src/utils/statute/library';
import type { LibrarySource } from './chooseSource';
import { readContentLines, type ContentLine } from './searchIndex/contentLines';

const FORMAT = "earlier article's id | today's numbers, or none";

function numbersOn({ columns, fail }: ContentLine, today: Law): number[] {
  const [, entries = []] = columns;
  if (entries.join() === 'none') return [];
  if (new Set(entries).size < entries.length) fail('a number is repeated');
  return entries.map(entry =>
    /^[1-9]\d*$/.test(entry) && Number(entry) <= today.articleCount
      ? Number(entry)
      : fail(`${today.id} has no article "${entry}"`),
  );
}

/** The earlier laws with their table, which must hold one line for each of their articles, in order. */
export function readEarlierLaws(
  { earlierLaws, aidsDir }: LibrarySource,
  laws: Law[],
): EarlierLaw[] {
  const file = join(aidsDir, 'successors.txt');
  const lines = readContentLines(file, FORMAT).values();
  const lineOf = (id: string): ContentLine => {
    const line = lines.next().value;
    if (!line) throw new Error(`${file} ends before the line of ${id}`);
    const found = line.columns[0]?.join('；');
    return found === id ? line : line.fail(`found ${found}, expected ${id}`);
  };

  const read = earlierLaws.map((law): EarlierLaw => {
    const today = laws.find(({ id }) => id === law.replacedBy);
    if (!today) {
      throw new Error(
        `${law.id} is replaced by an unknown law, ${law.replacedBy}`,
      );
    }
    return {
      id: law.id,
      title: law.title,
      shortTitle: law.shortTitle,
      versionLabel: law.versionLabel,
      adoptedOn: law.adoptedOn,
      replacedBy: law.replacedBy,
      replacedOn: law.replacedOn,
      articleCount: law.articleCount,
      successors: Array.from({ length: law.articleCount }, (_, index) =>
        numbersOn(lineOf(articleIdOf(law.id, index + 1)), today),
      ),
    };
  });
  lines.next().value?.fail('every earlier article already has its line');
  return read;
}
