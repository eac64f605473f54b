export { RetailersMissing } from './RetailersMissing';
