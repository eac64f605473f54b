export { KeysList } from './KeysList';
