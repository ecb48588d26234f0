export { citationOf } from './statute/citation';
