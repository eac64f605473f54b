export { PavingEdge, PAVING_DEPTH } from './PavingEdge';
