export { KeysInDraw } from './KeysInDraw';
