export { KeyFigure } from './KeyFigure';
export { Token } from './Token';
