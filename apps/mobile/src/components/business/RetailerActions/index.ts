export { RetailerActions } from './RetailerActions';
