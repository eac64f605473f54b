export { Hairline } from './Hairline';
