/** @jest-environment node */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { distinctGrams } from '../../src/services/search/grams';
import { askedIn } from '../../src/services/search/question';
import { judge } from '../../src/services/search/relevance';
import { highest } from '../../src/services/search/scores';
import { TopicModel } from '../../src/services/search/topicModel';
import { tempDir } from '../../testing/contentFixtures';
import { statutes as all } from '../../testing/statutes';
import {
  formatTopicWeights,
  packTopicModel,
  readTopicWeights,
} from '../content/searchIndex/topicWeights';
import type { Example } from './examples';
import { fitNetwork } from './fitNetwork';
import { fitTopics } from './fitTopics';
import { seededRandom } from './random';

const [first, second] = all.articles.map(article => article.id);
const topics = [
  { title: '养鸭', field: '禽', articleIds: [first], otherLaws: [] },
  { title: '养鹅', field: '禽', articleIds: [], otherLaws: ['鹅法'] },
];
const statutes = { ...all, meta: { ...all.meta, topics } };
const examples: Example[] = [
  { kind: 'real', text: '鸭子跑了', titles: ['养鸭'], answers: [second] },
  { kind: 'real', text: '鸭子不下蛋', titles: ['养鸭'], answers: [second] },
  { kind: 'question', text: '野凫', titles: [], answers: [first] },
  { kind: 'wording', text: '大鹅咬人', titles: ['养鹅'] },
  { kind: 'wording', text: '天气真好', titles: ['闲话'] },
  { kind: 'wording', text: '其他规定', titles: ['无'] },
];
const fit = () => fitTopics(statutes, examples, seededRandom(1));

function read(text: string) {
  const dir = tempDir();
  writeFileSync(join(dir, 'topic-weights.txt'), text);
  return readTopicWeights(dir, statutes);
}

test.each([
  ['鸭子病了', 0],
  ['凫', 0],
  ['大鹅跑', 1],
  ['规定', 2],
  ['天气', 3],
])(
  'once fitted, written, read and packed, %s falls to topic %d',
  (query, place) => {
    const weights = read(fit().map(formatTopicWeights).join('\n'));
    const model = new TopicModel(packTopicModel(statutes, weights));
    expect(highest(model.chances(distinctGrams(askedIn(query))), 1)).toEqual([
      place,
    ]);
  },
);

test('a topic learns which articles answer its questions, listed or not', () => {
  const { answers } = fit()[0];
  expect(answers.get(second)).toBeGreaterThan(answers.get(first));
});

test('the same seed gives the same weights', () => {
  expect(fit()).toEqual(fit());
});

test.each([
  ['养鸡 | 0 | - | -', 'no topic has the title "养鸡"'],
  ['养鸭 | 0 | gone-1 0.5 | -', 'no article has the id "gone-1"'],
  ['养鸭 | 0 | - | 鸭 重', 'not a number'],
])('the build refuses the weights %s', (line, message) => {
  expect(() => read(line)).toThrow(`topic-weights.txt:1: ${message}`);
});

test('the network learns each output, from the samples where it is known', () => {
  const random = seededRandom(1);
  const samples = Array.from({ length: 4000 }, (_, at) => {
    const [a, b] = [2 * random() - 1, 2 * random() - 1];
    const targets = [Number(a > 0), at % 3 ? undefined : Number(b > 0)];
    return { evidence: [a, b], targets, importance: 2 };
  });
  const network = fitNetwork(samples, random);
  expect(judge(network, [0.8, -0.8]).onSubject).toBeGreaterThan(0.9);
  expect(judge(network, [0.8, -0.8]).answers).toBeLessThan(0.1);
  expect(judge(network, [-0.8, -0.8]).onSubject).toBeLessThan(0.1);
  expect(judge(network, [-0.8, 0.8]).answers).toBeGreaterThan(0.9);
});
