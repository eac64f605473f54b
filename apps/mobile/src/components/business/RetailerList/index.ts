export { RetailerList } from './RetailerList';
