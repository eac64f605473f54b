export { RetailerSpot } from './RetailerSpot';
