// Whose one number is. docs/citations.md states these rules in the same order.
import { normalize } from '../../utils/text/normalize';
import type { Article } from '../../utils/statute/entities';
import { editionsOf } from './editions';
import { lastNumberOf } from './grammar';
import { wordingOf, type Shelf } from './shelf';
import { guessed, shortNameEnding } from './mentions';
import type { Mention, Mentions } from './mentions';
import { isAbout, shareIn } from './quotation';
import type { Scopes } from './scopes';
import { lawsOf, ourLaw, PAPER, titled, UNNAMED, type Source } from './source';
import { LONGEST_PAPER, type Surroundings } from './surroundings';
import { isLatest, qualifiersEnding, versionOf } from './versions';
import { BEFORE_A_TITLE, onlyCites } from './vocabulary';

/** All that is known when a number is reached. */
export interface Clues extends Pick<Mentions, 'shortNames'> {
  at: Surroundings;
  scopes: Scopes;
  shelf: Shelf;
}

type Rule = (clues: Clues) => Source | undefined;

const POINTER =
  /(?:[该此]|(?:^|[^合])同|[上前]述|这部|(?:^|[^基根日成资文版])本)法典?$/;
const LIKE_A_LAW = /(?:法典?|条例|解释|草案|稿|纪要|细则)[一二三四五六1-6]?$/;
/** Laws provide; only papers agree. */
const AGREES = /^(?:[中的也还]|明确)*(?:约定(?!不明|财产|解除)|载明)/;
const OPENS_A_PAPER =
  /(?:约定|载明|写明)(?:如下)?:[“"]?$|[,;。][^,;。]*内容(?:[为是]|如下):?[“"]$/;
/** Fewer characters could be any article's. */
const SHORTEST_QUOTATION = 6;
const OWN_WORDS = 0.75;
const RETOLD = 0.4;
/** A step up to this long stays within one document. */
const NEXT_CLAUSES = 5;

/** The articles of ours that the run's last number may be. */
function articlesOf({ at, shelf }: Clues, source: Source): Article[] {
  const number = lastNumberOf(at.run);
  return lawsOf(source, shelf.library.laws).flatMap(
    law => shelf.library.articleByNumber(law.id, number) ?? [],
  );
}

function articlesAbout(clues: Clues, topic: string): Article[] {
  if (onlyCites(topic)) return [];
  const articles = articlesOf(clues, clues.scopes.current);
  return articles.filter(it => isAbout(clues.shelf.library, it, topic));
}

/** A defined short name, 该法, 旧法, and the 原 or 现 of 原第71条. */
const pointedAt: Rule = ({ at: { lead }, scopes, shortNames }) => {
  const pointer = POINTER.exec(lead.slice(-5))?.[0];
  if (pointer) return scopes.pointedAt(pointer);
  const stem = lead.replace(/(?:法|条文|[改变]?[为是])$/, '');
  const version = versionOf(qualifiersEnding(stem));
  if (!version) return shortNameEnding(shortNames, lead);
  const source = /法$/.test(lead) ? scopes.pointedAt(lead) : scopes.current;
  const { law, isRepealed } = source;
  const isToday = isLatest(version);
  if (law && isRepealed && isToday) return { ...titled(law.shortTitle), law };
  return source.kind === 'any' && !isToday ? UNNAMED : { ...source, version };
};

/** 劳动合同39条. A contract's clause has its 第. */
const nameWithoutItsLastCharacter: Rule = ({ at, shelf }) => {
  const name = at.lead.replace(BEFORE_A_TITLE, '');
  const isTyped =
    at.isQuery && at.run.form === 'counted' && !AGREES.test(at.after);
  return isTyped && name.length > 3 ? shelf.names.get(`${name}法`) : undefined;
};

/** An article's own words settle its law. Not so against a repealed law, whose wording often lives on. */
const quotedLaw: Rule = clues => {
  const { at, scopes, shelf } = clues;
  const { current } = scopes;
  const { quotation } = at;
  if (current.isRepealed || quotation.length < SHORTEST_QUOTATION) return;
  const articles = articlesOf(clues, { kind: 'any' });
  const shares = articles.map(it => shareIn(it.searchText, quotation));
  const author = articles[shares.indexOf(Math.max(OWN_WORDS, ...shares))];
  const law = author && shelf.library.lawOf(author);
  if (law === current.law) return law && current;
  return law && shelf.names.get(normalize(law.shortTitle));
};

/** Words that end as a title does name a document, unless they are a topic: 民法典 买卖合同 第595条. */
const titleBefore: Rule = clues => {
  const { lead, isTopic } = clues.at;
  const title = guessed(lead);
  if (!title || isTopic === 'no' || !clues.scopes.current.law) return title;
  if (isTopic === 'yes' && !LIKE_A_LAW.test(lead)) return undefined;
  const topic = lead.replace(/^中?(?:关于|有关)(.+)的规定$/, '$1');
  return articlesAbout(clues, topic).length > 0 ? undefined : title;
};

const agreedClause: Rule = ({ at }) =>
  AGREES.test(at.after) || OPENS_A_PAPER.test(at.before) ? PAPER : undefined;

/** A pasted provision is of our law only if it retells the article, or is not set as official texts are. */
const pastedProvision: Rule = ({ at, scopes, shelf }) => {
  const { current, pasted } = scopes;
  if (!at.isLabel(!!pasted)) return undefined;
  if (pasted || current.kind === 'any') return pasted ?? UNNAMED;
  const isInformal = at.number > 1 && (at.isGlued || /\d/.test(at.written));
  if (!ourLaw(current) || isInformal) return current;
  const retells = editionsOf(current).some(
    it => shareIn(wordingOf(shelf, it, at.number), at.quotation) >= RETOLD,
  );
  return retells ? current : UNNAMED;
};

/** 解释第25条规定，…民法典第1062条…。第26条规定 */
const nextProvision: Rule = ({ at, scopes }) => {
  const { provision, latest } = scopes;
  if (!provision || latest?.source !== scopes.current) return undefined;
  const [step, other] = [at.stepFrom(provision), at.stepFrom(latest)];
  const isNearer = step <= Math.max(NEXT_CLAUSES, other / 5) && step < other;
  const goesOn = at.isSoonAfter(provision) && !scopes.isQuoting;
  return goesOn && isNearer ? provision.source : undefined;
};

const doubtful: Rule = clues => {
  const { at, scopes } = clues;
  const mayBeOurs = scopes.current.law || scopes.current.kind === 'any';
  if (!mayBeOurs || !at.isDoubtful) return undefined;
  const beside = [at.lead, at.quotation.replace(/第.*/, '')];
  const fits = beside.some(words => articlesAbout(clues, words).length > 0);
  return fits ? undefined : UNNAMED;
};

/** 劳动合同法第38条及合同第11条…，根据第46条: it is relied on, and its number or its subject is the law's. */
const lawAfterAPaper: Rule = clues => {
  const { at, scopes } = clues;
  const { latest: clause, latestOfLaw: law } = scopes;
  if (scopes.current.kind !== 'paper' || !clause || !law) return undefined;
  if (!at.isReliedOn || !at.isSoonAfter(law)) return undefined;
  const isNearer =
    at.stepFrom(clause) > Math.max(NEXT_CLAUSES, at.stepFrom(law));
  const sentence = at.sentence.replace(/劳动合同|个人信息|消费者/g, '');
  const isSubject = articlesOf(clues, law.source).some(
    ({ caption }) => shareIn(sentence, caption) > 0,
  );
  return isNearer || isSubject ? law.source : undefined;
};

/** A number too high for the paper or repealed law in force goes back to our law. */
const tooHighForTheDocument: Rule = ({ at: { number }, scopes }) => {
  const { name, isRepealed, earlier } = scopes.current;
  const isTooHigh = name
    ? isRepealed && earlier && number > earlier.articleCount
    : number > (scopes.latest?.number ?? number) + LONGEST_PAPER;
  return isTooHigh ? scopes.ours : undefined;
};

/** With no document in force, a topic leaves the laws whose article is about it: 竞业限制第24条. */
function inForce(clues: Clues): Source {
  const { at, scopes } = clues;
  if (scopes.current.kind !== 'any') return scopes.current;
  const topic = at.run.form === 'loose' ? at.lead + at.after : at.lead;
  const among = articlesAbout(clues, topic).map(it => it.lawId);
  return { kind: 'any', among };
}

const WITHOUT_A_NAME = [
  pointedAt,
  nameWithoutItsLastCharacter,
  quotedLaw,
  titleBefore,
  agreedClause,
  pastedProvision,
  nextProvision,
  doubtful,
  lawAfterAPaper,
  tooHighForTheDocument,
];

function rulesFor({ at, scopes }: Clues): Rule[] {
  const { kind } = scopes.current;
  if (!at.followsName || kind === 'any' || kind === 'unnamed')
    return WITHOUT_A_NAME;
  // 民法典婚姻法第1079条 calls a part of the code by its old name.
  return scopes.latest ? [] : [tooHighForTheDocument];
}

/** The first rule that applies decides. */
export function sourceOf(clues: Clues): Source {
  for (const rule of rulesFor(clues)) {
    const source = rule(clues);
    if (source) return source;
  }
  return inForce(clues);
}

/** `nameAfter` is the name after the run, if it has no number of its own. */
export function cites(clues: Clues, nameAfter?: Mention): boolean {
  const { at } = clues;
  if (at.plainlyCites(nameAfter)) return true;
  if (!at.mayCite) return false;
  const [article] = articlesAbout(clues, at.lead + at.after);
  return !!(article ?? nameWithoutItsLastCharacter(clues));
}

/** The length of the unlisted title before the run, which belongs to the citation and not to the rest of the text. */
export function titleLength({ at, scopes }: Clues, source: Source): number {
  const { lead } = at;
  const isTitled =
    source !== scopes.current && !POINTER.test(lead) && guessed(lead);
  return isTitled ? lead.replace(BEFORE_A_TITLE, '').length : 0;
}
