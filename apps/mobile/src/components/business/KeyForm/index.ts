export { KeyForm } from './KeyForm';
