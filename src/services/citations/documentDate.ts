// Finds the date of a document itself, as opposed to the dates in its story.
import type { DocumentDate } from '../../utils/search/documentTypes';
import { parseNumeral } from '../../utils/text/numerals';
import type { Span } from '../../utils/statute/entities';
import type { Page } from './page';
import { scan, searchFor } from './scan';
import { endingIn } from './wordPatterns';

/** Courts space their dates out, and type 〇 as ○, O or 0. */
const DIGIT = '[\\d〇零○o一二三四五六七八九十] ?';
const DATE = searchFor(
  `([12一二] ?(?:${DIGIT}){3})[年./-]((?:${DIGIT}){1,2})(?:[月./-]((?:${DIGIT}){1,3})日?|月)`,
  '12一二',
);
/** A court's, （2019）京0105民初1234号, or an arbitrator's, 京劳人仲字〔2019〕第12号. */
const CASE_NUMBER = searchFor(
  /(?:[([〔【]|案号:?)((?:19|20)\d\d)[)\]〕】]?[一-鿿\d()]{0,12}?[民商经刑行执知赔破仲][一-鿿()]{0,8}?\d{1,6}(?:-\d+)?号|仲[一-鿿]{0,2}[([〔【]((?:19|20)\d\d)[)\]〕】]第?\d+号/,
  '([〔【案仲',
);

const LABEL = endingIn('(?:裁判|判决|裁决|落款|签[发署]|发文)日期:?');
const JUDGE = endingIn('(?:审判[长员]|陪审员|仲裁员):?[一-鿿]{2,4}');
const SIGNER = endingIn(
  '[。!)] 事务所 公司 法院 委员会 (?:[人师方]:|律师)[一-鿿]{2,4}',
);
const IN_A_STORY = endingIn('[于是在为自至从到,:]');
const CLOSING =
  /^(?:[。)]?$|[(【[]|(?:法官助理|.{0,2}书记员|本件与|附[:件录]|抄送|联系|地址|电话))/;
const PUBLISHED = /^(?:发布|公布)(?:\)|$)/;
const PUBLISHED_LABEL = /发布(?:日期|时间):?$/;

type Basis = DocumentDate['basis'];

function basisOf(page: Page, { start, end }: Span): Basis | undefined {
  const before = page.before(start, start - 12);
  const after = page.after(end);
  if (PUBLISHED.test(after) || PUBLISHED_LABEL.test(before)) return 'published';
  if (LABEL.test(before) || JUDGE.test(before)) return 'signed';
  if (!CLOSING.test(after)) return undefined;
  const lead = before.replace(/(?:日期|时间):$/, '');
  const isSetOff =
    page.hasGap(start - before.length + lead.length) || SIGNER.test(lead);
  const isFormal = !/\d/.test(page.text.charAt(start));
  const isSigned = (isSetOff || isFormal) && !IN_A_STORY.test(lead);
  return isSigned ? 'signed' : undefined;
}

function isoDate([, ...parts]: RegExpExecArray): string | undefined {
  const numbers = parts
    .filter(Boolean)
    .map(it => parseNumeral(it.replace(/ /g, '').replace(/o/g, '0')) ?? 0);
  const [, month = 0, day = 0] = numbers;
  if (numbers.includes(0) || month > 12 || day > 31) return undefined;
  return numbers.map(it => `${it}`.padStart(2, '0')).join('-');
}

/** The date of signing or publication, else the year of the latest case number. A date within a name is that document's. */
export function findDate(page: Page, names: Span[]): DocumentDate | undefined {
  const latest = { signed: '', published: '', caseNumber: '' };
  const note = (basis: Basis, date = ''): void => {
    if (date > latest[basis]) latest[basis] = date;
  };
  let next = 0;
  scan(page.text, DATE, match => {
    const start = match.index;
    while ((names[next]?.end ?? Infinity) <= start) next += 1;
    if ((names[next]?.start ?? Infinity) <= start) return;
    const basis = basisOf(page, { start, end: start + match[0].length });
    if (basis) note(basis, isoDate(match));
  });
  scan(page.text, CASE_NUMBER, it => note('caseNumber', it[1] ?? it[2]));
  // What was signed before the latest case began is a paper that the document quotes.
  const basis = (['signed', 'published', 'caseNumber'] as const).find(
    it => latest[it] !== '' && latest[it] >= latest.caseNumber,
  );
  return basis && { on: latest[basis], basis };
}
