export { SearchEngine } from './searchEngine';
