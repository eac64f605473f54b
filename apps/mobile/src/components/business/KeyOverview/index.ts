export { KeyOverview } from './KeyOverview';
