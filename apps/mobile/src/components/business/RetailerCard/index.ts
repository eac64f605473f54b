export { RetailerCard } from './RetailerCard';
