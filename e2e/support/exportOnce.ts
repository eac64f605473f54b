export { exportApp as default } from '../../dev/browser/exportedApp';
