import { lawsToName } from '../../src/services/search/otherLaws';
import {
  byMerit,
  judge,
  type RelevanceModel,
} from '../../src/services/search/relevance';
import type { Statutes } from '../../src/utils/statute/entities';
import { fitNetwork } from './fitNetwork';
import { graded, IMPORTANCE } from './grading';
import { round } from './numbers';
import type { Random } from './random';
import type { Trial } from './trials';

/** The share of real questions whose first row, if any, must be on the subject. Half were chosen for being hard, and the labels are strict. */
const FIRST_ROW_GOAL = 0.725;
/** The share of questions on our articles that must name no other law. */
const OURS_GOAL = 0.88;
const THRESHOLDS = Array.from({ length: 19 }, (_, at) => (at + 1) / 20);

const shareOf = <T>(rows: readonly T[], holds: (row: T) => boolean): number =>
  round(rows.filter(holds).length / rows.length, 3);

const lowestThreshold = (suffices: (threshold: number) => boolean): number =>
  THRESHOLDS.find(suffices) ?? 1;

function bestThreshold(worth: (threshold: number) => number): number {
  const worths = THRESHOLDS.map(worth);
  return THRESHOLDS[worths.indexOf(Math.max(...worths))] as number;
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
    const answerable = asked.filter(row => row.answers.length > 0);
    return {
      answered: shareOf(answerable, row =>
        firstThree(row).some(hit => hit.isAnswer),
      ),
      first: shareOf(answerable, row => firstThree(row)[0]?.isAnswer === true),
      firstRow: shareOf(asked, row => firstThree(row)[0]?.isFair ?? true),
      threeRows: shareOf(asked, row =>
        firstThree(row).every(hit => hit.isFair),
      ),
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
      named: shareOf(
        asked.filter(row => row.answers.length === 0 && row.laws.length > 0),
        row => names(row).some(law => row.laws.includes(law)),
      ),
      notMisnamed: shareOf(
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
  const showFrom = lowestThreshold(
    from => showing(real, from).firstRow >= FIRST_ROW_GOAL,
  );
  // A missing name and a wrong one count the same.
  const nameFrom = bestThreshold(from => {
    const { named, notMisnamed } = naming(judged, from, 1);
    return named + notMisnamed;
  });
  const ours = ofKind('question');
  const nameAgainst = lowestThreshold(
    against => naming(ours, nameFrom, against).notMisnamed >= OURS_GOAL,
  );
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
