export { MarkerArt, markerBox } from './MarkerArt';
export { PinCallout } from './PinCallout';
