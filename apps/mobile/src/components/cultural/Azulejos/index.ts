export { Azulejos } from './Azulejos';
