export { Spread } from './Spread';
