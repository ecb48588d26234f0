// Fits the topic model and the relevance model. See "Fitting" in docs/search.md.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildStatutes } from '../content/buildStatutes';
import { chooseSource } from '../content/chooseSource';
import { readEverydayWords } from '../content/searchIndex/everydayWords';
import { readSearchTerms } from '../content/searchIndex/searchTerms';
import {
  formatTopicWeights,
  TOPIC_WEIGHTS_FILE,
  TOPIC_WEIGHTS_FORMAT,
} from '../content/searchIndex/topicWeights';
import { gatherExamples } from './examples';
import { fitRelevance } from './fitRelevance';
import { fitTopics } from './fitTopics';
import { seededRandom } from './random';
import { runTrials } from './trials';

const CONTENT_DIR = 'content';
const RELEVANCE_FILE = 'src/services/search/relevanceModel.json';
const SEED = 1;
const HEADER = `# Made by scripts/fit, from model-written wordings and model-labelled questions of CrimeKgAssitant. Do not edit.
# ${TOPIC_WEIGHTS_FORMAT}`;

async function main(): Promise<void> {
  const [poolFile] = process.argv.slice(2);
  if (!poolFile) throw new Error('Usage: npm run fit -- POOL.tsv');
  // Not the generated asset: the build refuses the weights of an older subject index.
  const statutes = buildStatutes(
    await chooseSource({
      contentDir: CONTENT_DIR,
      statuteDir: process.env.STATUTE_DIR,
      defaultStatuteDir: '../shared/statutes/text',
      cacheDir: '.cache/statutes',
      allowSample: false,
      requireEarlierText: false,
      log: console.error,
    }),
  );
  const termsById = readSearchTerms(CONTENT_DIR, statutes.articles);
  const files = { contentDir: CONTENT_DIR, poolFile };
  const examples = gatherExamples(statutes, termsById, files);

  const words = readEverydayWords(CONTENT_DIR);
  const trials = runTrials(
    statutes,
    termsById,
    words,
    examples,
    seededRandom(SEED),
  );
  const { model, figures } = fitRelevance(statutes, trials, seededRandom(SEED));
  console.table(figures);
  writeFileSync(RELEVANCE_FILE, `${JSON.stringify(model)}\n`);

  const lines = fitTopics(statutes, examples, seededRandom(SEED)).map(
    formatTopicWeights,
  );
  const weightsFile = join(CONTENT_DIR, TOPIC_WEIGHTS_FILE);
  writeFileSync(weightsFile, [HEADER, ...lines, ''].join('\n'));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
