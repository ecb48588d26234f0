export { CitationReader } from './citationReader';
