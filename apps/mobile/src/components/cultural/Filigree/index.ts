export { Filigree } from './Filigree';
