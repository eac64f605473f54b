export { Page, PAGE_PADDING } from './Page';
