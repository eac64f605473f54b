export { DrawCard } from './DrawCard';
