import dayjs from 'dayjs';
import type { Article, Law, TocNode } from '../../src/utils/statute/entities';
import { articleIdOf } from '../../src/utils/statute/library';
import { normalize } from '../../src/utils/text/normalize';
import { toChineseNumeral } from '../../src/utils/text/numerals';
import type { PinnedLaw } from './lock';
import { Outline } from './outline';
import type { LawSource } from './pinnedText';
import {
  failAt,
  failToPlace,
  readLines,
  type ArticleStart,
  type Heading,
  type Located,
  type SourceLine,
} from './sourceLines';

export interface ParsedLaw {
  law: Law;
  tocNodes: TocNode[];
  articles: Article[];
}

/** A heading, or an article with all its lines joined. */
type Block = Located<Heading | ArticleStart>;

const HISTORY_ENTRY = /^(根据)?\d{4}年\d{1,2}月\d{1,2}日/;
const CLOSING_PUNCTUATION = /[。；：？！.;:?!\p{Pe}\p{Pf}]$/u;
/** Every article needs a node, and short laws have no headings. */
const WHOLE_TEXT: Heading = {
  kind: 'heading',
  level: 'chapter',
  number: null,
  name: '正文',
  title: '正文',
};

const isBlockStart = (line: SourceLine): line is Block =>
  line.kind === 'heading' || line.kind === 'article';

function readHistory(
  preamble: SourceLine[],
  law: LawSource<PinnedLaw>['law'],
): string[] {
  const history = preamble.flatMap(line => {
    if (line.kind === 'title' && line.text !== law.title) {
      failToPlace(line.at, line.text, `the lock file's title is ${law.title}`);
    }
    if (line.kind === 'history') return line.text.split(/\s+/);
    if (line.kind !== 'text') return [];
    return HISTORY_ENTRY.test(line.text)
      ? line.text
      : failToPlace(line.at, line.text, 'enactment history starts with a date');
  });
  return history.length > 0
    ? history
    : [dayjs(law.adoptedOn).format('YYYY年M月D日通过')];
}

function wholeLine({ text, at }: Located<{ text: string }>): string {
  return text === '' || CLOSING_PUNCTUATION.test(text)
    ? text
    : failToPlace(
        at,
        text,
        'it ends without closing punctuation, as if cut or wrapped',
      );
}

/** Takes one file's lines, since an article never runs on into the next file. */
function groupBlocks(lines: SourceLine[]): Block[] {
  const blocks: Block[] = [];
  for (const line of lines) {
    const open = blocks.at(-1);
    if (line.kind === 'heading') {
      blocks.push(line);
    } else if (line.kind === 'article') {
      blocks.push({ ...line, text: wholeLine(line) });
    } else if (line.kind === 'title') {
      failToPlace(line.at, line.text, 'it is no numbered 编, 分编, 章 or 节');
    } else if (line.kind === 'text' && open?.kind === 'article') {
      open.text = `${open.text}\n${wholeLine(line)}`.trimStart();
    } else {
      failToPlace(line.at, line.text, 'it is outside any article');
    }
  }
  return blocks;
}

function checkArticle(
  { number, label, text, at }: Located<ArticleStart>,
  expectedNumber: number,
): void {
  if (number !== expectedNumber) {
    const fault = number < expectedNumber ? 'repeat' : 'gap';
    const expected = `第${toChineseNumeral(expectedNumber)}条`;
    failAt(at, `${fault} in numbering: found ${label}, expected ${expected}`);
  }
  if (normalize(text) === '') failAt(at, `${label} is empty`);
}

/** A law's wording, whole and in order, before any contents are made of its headings. */
export function readLaw({ law, files }: LawSource<PinnedLaw>): {
  history: string[];
  blocks: Block[];
  texts: string[];
} {
  const [opening = [], ...laterFiles] = files.map(readLines);
  const first = opening.find(isBlockStart);
  if (!first) failAt(`${files[0]?.path}:1`, 'found no heading and no article');
  const bodyStart = opening.indexOf(first);
  const history = readHistory(opening.slice(0, bodyStart), law);
  const blocks = [opening.slice(bodyStart), ...laterFiles].flatMap(groupBlocks);
  if (!blocks.some(block => block.kind === 'heading')) {
    blocks.unshift({ ...WHOLE_TEXT, at: first.at });
  }

  const articles = blocks.filter(block => block.kind === 'article');
  articles.forEach((article, index) => checkArticle(article, index + 1));
  if (articles.length !== law.articleCount) {
    failAt(
      (blocks.at(-1) ?? first).at,
      `${law.title} has ${articles.length} articles, but the lock file says ${law.articleCount}`,
    );
  }
  return { history, blocks, texts: articles.map(({ text }) => text) };
}

function toArticle(
  { number, label, text, at }: Located<ArticleStart>,
  node: TocNode | undefined,
): Article {
  if (!node) failToPlace(at, label, 'it comes before the first heading');
  const { lawId, id: tocNodeId } = node;
  const id = articleIdOf(lawId, number);
  const searchText = normalize(text);
  return { id, lawId, number, label, caption: '', tocNodeId, text, searchText };
}

export function parseLaw(source: LawSource): ParsedLaw {
  const { law } = source;
  const { history, blocks } = readLaw(source);
  const outline = new Outline(law.id);
  const articles: Article[] = [];
  for (const block of blocks) {
    if (block.kind === 'heading') outline.addHeading(block);
    else articles.push(toArticle(block, outline.addArticle(block.number)));
  }
  return { law: { ...law, history }, tocNodes: outline.finish(), articles };
}
