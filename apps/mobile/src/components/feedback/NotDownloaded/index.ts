export { NotDownloaded } from './NotDownloaded';
