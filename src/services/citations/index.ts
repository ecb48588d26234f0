export { CitationReader, type CitationReading } from './citationReader';
export { jump } from './jump';
export { foldQuery } from '../foldQuery';
