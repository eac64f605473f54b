export { Logo } from './Logo';
export { MARK } from './mark';
