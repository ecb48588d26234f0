export { relatedWordsIn } from './lookAlikes';
export { respell } from './respell';
