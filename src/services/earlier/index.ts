export { compare } from './comparison';
export { comparisonText } from './comparisonText';
export { isNew, predecessorsOf, successorsOf } from './succession';
