export { OutcomeLine } from './OutcomeLine';
