export { findOtherLaws } from './otherLaws';
