export { PreferenceRow } from './PreferenceRow';
