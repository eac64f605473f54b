export { LatestResult } from './LatestResult';
