export { Crash } from './Crash';
