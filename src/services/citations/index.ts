export { CitationReader, type CitationReading } from './citationReader';
export { foldQuery } from '../../utils/foldQuery';
