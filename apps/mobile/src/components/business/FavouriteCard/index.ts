export { FavouriteCard } from './FavouriteCard';
