export { SheetTitle } from './SheetTitle';
