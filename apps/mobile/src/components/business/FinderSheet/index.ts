export { FinderSheet } from './FinderSheet';
