import type {
  Article,
  Statutes,
  Topic,
} from '../../src/utils/statute/entities';
import type { Example } from './examples';
import type { Sample } from './fitNetwork';
import type { Trial } from './trials';

/** How far an article counts as on the subject for sharing only a heading with an answer. */
const SAME_HEADING = 0.6;
export const IMPORTANCE: Partial<Record<Example['kind'], number>> = {
  real: 1,
  wording: 1,
  question: 5,
  name: 3,
};

/** A trial, with what its labels say of each candidate and of other laws. */
interface Graded extends Pick<Trial, 'topics'> {
  kind: Example['kind'];
  answers: string[];
  laws: string[];
  candidates: Sample[];
}

export function graded(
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
