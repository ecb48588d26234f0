import { lawsToName } from '../../src/services/search/otherLaws';
import {
  byMerit,
  judge,
  type RelevanceModel,
} from '../../src/services/search/relevance';
import type {
  Article,
  Statutes,
  Topic,
} from '../../src/utils/statute/entities';
import { fitNetwork, type Sample } from './fitNetwork';
import type { Random } from './random';
import type { Trial } from './trials';

/** How far an article counts as on the subject for sharing only a heading with an answer. */
const SAME_HEADING = 0.6;
const IMPORTANCE: Record<string, number> = {
  real: 1,
  wording: 1,
  question: 5,
  name: 3,
};
/** The share of real questions whose first row, if any, must be on the subject. Half were chosen for being hard, and the labels are strict. */
const FIRST_ROW_GOAL = 0.725;
const THRESHOLDS = Array.from({ length: 19 }, (_, at) => (at + 1) / 20);

const mean = <T>(rows: readonly T[], value: (row: T) => boolean): number =>
  Number((rows.filter(value).length / rows.length).toFixed(3));

function bestThreshold(worth: (threshold: number) => number): number {
  const worths = THRESHOLDS.map(worth);
  return THRESHOLDS[worths.indexOf(Math.max(...worths))] as number;
}

/** A trial, with what its labels say of each candidate and of other laws. */
interface Graded extends Pick<Trial, 'topics'> {
  kind: string;
  answers: string[];
  laws: string[];
  candidates: Sample[];
}

function graded(
  { articles, meta }: Statutes,
  { example, topics, candidates }: Trial,
): Graded {
  const { titles, answers = [] } = example;
  const isIts = ({ title, articleIds }: Topic): boolean =>
    titles.length > 0
      ? titles.includes(title)
      : answers.some(id => articleIds.includes(id));
  const its = meta.topics.filter(isIts);
  // An article such as 577 is in many topics, and says nothing of which is meant.
  const listed =
    titles.length > 0 || its.length <= 2
      ? its.flatMap(topic => topic.articleIds)
      : [];
  const headings = articles.flatMap(({ id, tocNodeId }) =>
    answers.includes(id) ? tocNodeId : [],
  );
  const onSubject = ({ id, tocNodeId }: Article): number =>
    answers.includes(id) || listed.includes(id)
      ? 1
      : Number(headings.includes(tocNodeId)) * SAME_HEADING;
  return {
    kind: example.kind,
    answers,
    topics,
    laws: titles.length > 0 ? its.flatMap(topic => topic.otherLaws) : [],
    candidates: candidates.map(({ article, evidence }) => ({
      evidence,
      targets: [
        onSubject(article),
        example.answers && Number(answers.includes(article.id)),
      ],
      importance: IMPORTANCE[example.kind] ?? 0,
    })),
  };
}

export function fitRelevance(
  statutes: Statutes,
  trials: readonly Trial[],
  random: Random,
): { model: RelevanceModel; figures: object } {
  const rows = trials.map(trial => graded(statutes, trial));
  const network = fitNetwork(
    rows.flatMap(row => row.candidates),
    random,
  );
  const judged = rows.map(row => ({
    ...row,
    candidates: row.candidates
      .map(({ evidence, targets: [onSubject, answers] }) => ({
        ...judge(network, evidence),
        isFair: onSubject !== 0,
        isAnswer: answers === 1,
      }))
      .sort(byMerit),
  }));
  type Rows = typeof judged;

  const showing = (
    asked: Rows,
    showFrom: number,
  ): Record<'answered' | 'first' | 'firstRow' | 'threeRows', number> => {
    const firstThree = (row: Rows[0]): Rows[0]['candidates'] =>
      row.candidates.filter(hit => hit.onSubject >= showFrom).slice(0, 3);
    return {
      answered: mean(
        asked.filter(row => row.answers.length > 0),
        row => firstThree(row).some(hit => hit.isAnswer),
      ),
      first: mean(
        asked.filter(row => row.answers.length > 0),
        row => firstThree(row)[0]?.isAnswer === true,
      ),
      firstRow: mean(asked, row => firstThree(row)[0]?.isFair ?? true),
      threeRows: mean(asked, row => firstThree(row).every(hit => hit.isFair)),
    };
  };
  const naming = (
    asked: Rows,
    nameFrom: number,
    nameAgainst: number,
  ): Record<'named' | 'notMisnamed', number> => {
    const names = (row: Rows[0]): string[] =>
      lawsToName(row.topics, row.candidates[0], { nameFrom, nameAgainst });
    return {
      named: mean(
        asked.filter(row => row.answers.length === 0 && row.laws.length > 0),
        row => names(row).some(law => row.laws.includes(law)),
      ),
      notMisnamed: mean(
        asked,
        row =>
          names(row).length === 0 ||
          names(row).some(law => row.laws.includes(law)),
      ),
    };
  };
  const ofKind = (kind: string): Rows =>
    judged.filter(row => row.kind === kind);
  const real = ofKind('real');
  const showFrom =
    THRESHOLDS.find(from => showing(real, from).firstRow >= FIRST_ROW_GOAL) ??
    1;
  // A missing name and a wrong one count the same.
  const worth = (from: number, against: number): number => {
    const { named, notMisnamed } = naming(judged, from, against);
    return named + notMisnamed;
  };
  const nameFrom = bestThreshold(from => worth(from, 1));
  const nameAgainst = bestThreshold(against => worth(nameFrom, against));
  return {
    model: { ...network, showFrom, nameFrom, nameAgainst },
    figures: Object.fromEntries(
      Object.keys(IMPORTANCE).map(kind => [
        kind,
        {
          rows: ofKind(kind).length,
          ...showing(ofKind(kind), showFrom),
          ...naming(ofKind(kind), nameFrom, nameAgainst),
        },
      ]),
    ),
  };
}
