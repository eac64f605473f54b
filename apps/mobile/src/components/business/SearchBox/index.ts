export { SearchBox } from './SearchBox';
export type { SearchBoxHandle } from './SearchBox';
