export { PrizeTable } from './PrizeTable';
