export { NothingSaved } from './NothingSaved';
