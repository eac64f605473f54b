export { CardHeading } from './CardHeading';
