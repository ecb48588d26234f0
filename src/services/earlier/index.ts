export { predecessorsOf, successorsOf } from './succession';
