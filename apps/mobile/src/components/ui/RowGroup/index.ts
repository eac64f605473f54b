export { RowGroup } from './RowGroup';
