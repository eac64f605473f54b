export { WinCard } from './WinCard';
