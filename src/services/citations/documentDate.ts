// Finds the date of a document itself, as opposed to the dates in its story.
import type { DocumentDate } from '../../utils/search/documentTypes';
import { CHINESE_NUMERAL_CHARS, parseNumeral } from '../../utils/text/numerals';
import type { Span } from '../../utils/statute/entities';
import type { Page } from './page';
import { scan, searchFor, type Visit } from './scan';
import { ASKS } from './vocabulary';
import { endingIn } from './wordPatterns';

/** Courts space their dates out, and type 〇 as ○, O or 0. */
const DIGIT = `[\\do${CHINESE_NUMERAL_CHARS}] ?`;
const DATE = searchFor(
  `([12一二贰] ?(?:${DIGIT}){3})[年./-]((?:${DIGIT}){1,2})(?:[月./-]((?:${DIGIT}){1,3})[日号]?|月)`,
  '12一二贰',
);
/** A court's, （2019）京0105民初1234号, or an arbitrator's, 京劳人仲字〔2019〕第12号. */
const CASE_NUMBER = searchFor(
  /(?:[([〔【]|案号:?)((?:19|20)\d\d)[)\]〕】]?[一-鿿\d()]{0,12}?[民商经刑行执知赔破仲][一-鿿()]{0,8}?\d{1,6}(?:-\d+)?号|仲[一-鿿]{0,2}[([〔【]((?:19|20)\d\d)[)\]〕】]第?\d+号/,
  '([〔【案仲',
);

const LABEL = endingIn(
  '(?:裁判|判决|裁决|落款|签[发署]|发文)日期:? (?:签[字名章]|盖章)\\):?',
);
const JUDGE = endingIn('(?:审判[长员]|陪审员|仲裁员):?[一-鿿]{2,4}');
const SIGNER = endingIn(
  '[。!)] 事务所 公司 法院 委员会 (?:[人师方]:|律师)[一-鿿]{2,4}',
);
const IN_A_STORY = endingIn('[于是在为自至从到,:]');
const CLOSING =
  /^(?:[。)]?$|[(【[]|(?:法官助理|.{0,2}书记员|本件与|附[:件录]|证据[清目]|抄送|联系|地址|电话))/;
const PUBLISHED = /^(?:发布|公布)(?:\)|$)/;
const PUBLISHED_LABEL = /发布(?:日期|时间):?$/;

/** A letter's head is so long at most, and has no full sentence. */
const LONGEST_HEAD = 150;
/** Its title, its sender or its addressee. */
const LETTERHEAD =
  /函|通知|(?:告知|意见|决定)书|备忘录|决议|纪要|尊敬的|(?:致|[收发]件人|主题|事由|from|to|subject|公司|先生|女士):/;
/** It may stand before a date on its line. 入职日期 and the like are of the story. */
const DATE_LABEL =
  /(?:(?:发[送件函]|签[订字]|出具|申请|会议)?(?:日期|时间)|date|sent):$/;

type Basis = DocumentDate['basis'];

/** It has a line of its own at the head of a letter, perhaps with a label or brackets. */
function headsALetter(page: Page, { start, end }: Span): boolean {
  if (start > LONGEST_HEAD) return false;
  const [head = ''] = page.text.slice(0, LONGEST_HEAD).split('。');
  if (start >= head.length || !LETTERHEAD.test(head)) return false;
  const lead = head.slice(0, start).replace(/\($/, '').replace(DATE_LABEL, '');
  const opensLine = lead === '' || page.hasGap(lead.length);
  const endsLine = page.hasGap(end) || /^ ?[)(]/.test(page.after(end));
  return opensLine && endsLine && !IN_A_STORY.test(lead) && !ASKS.test(lead);
}

function basisOf(page: Page, span: Span): Basis | undefined {
  const { start, end } = span;
  const before = page.before(start, start - 12);
  const after = page.after(end);
  if (PUBLISHED.test(after) || PUBLISHED_LABEL.test(before)) return 'published';
  if (LABEL.test(before) || JUDGE.test(before) || headsALetter(page, span))
    return 'signed';
  if (!CLOSING.test(after)) return undefined;
  const lead = before.replace(DATE_LABEL, '');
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
  const noteDate: Visit = (match, end) => {
    const basis = basisOf(page, { start: match.index, end });
    if (basis) note(basis, isoDate(match));
    return end;
  };
  scan(page.text, DATE, noteDate, names);
  scan(page.text, CASE_NUMBER, (match, end) => {
    note('caseNumber', match[1] ?? match[2]);
    return end;
  });
  // What was signed before the latest case began is a paper that the document quotes.
  const basis = (['signed', 'published', 'caseNumber'] as const).find(
    it => latest[it] !== '' && latest[it] >= latest.caseNumber,
  );
  return basis && { on: latest[basis], basis };
}
