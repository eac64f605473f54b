export { RetailerRow } from './RetailerRow';
