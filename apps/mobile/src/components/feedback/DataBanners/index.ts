export { DataBanners } from './DataBanners';
