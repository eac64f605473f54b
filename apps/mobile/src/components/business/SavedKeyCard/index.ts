export { SavedKeyCard } from './SavedKeyCard';
