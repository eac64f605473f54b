export { ListOrMap } from './ListOrMap';
