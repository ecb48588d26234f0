export { compare } from './comparison';
export { predecessorsOf, successorsOf } from './succession';
