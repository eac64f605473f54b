export { MatchGrid } from './MatchGrid';
