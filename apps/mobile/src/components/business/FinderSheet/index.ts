export { FinderSheet } from './FinderSheet';
export { restingHeight } from './restingHeight';
