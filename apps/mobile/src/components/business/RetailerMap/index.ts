export { RetailerMap } from './RetailerMap';
