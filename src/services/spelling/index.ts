export { relatedWordsIn } from './relatedWords';
export { respell } from './respell';
