export { LocationBanner } from './LocationBanner';
