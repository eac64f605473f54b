export { Button } from './Button';
export type { Action } from './Button.types';
