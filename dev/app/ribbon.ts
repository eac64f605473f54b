import type { Point } from '@sorte-perto/domain/distance';

const PLACE_KEY = 'dev/place';
const PLACES: Record<string, Point | undefined> = {
  "Browser's position": undefined,
  'Be in Lisboa': { lat: 38.7139, lng: -9.1394 },
  'Be in Porto': { lat: 41.1496, lng: -8.611 },
  'Be in Funchal': { lat: 32.6497, lng: -16.9086 },
  'Be in Paris': { lat: 48.8566, lng: 2.3522 },
};

export const pretendedPlace = (): Point | undefined =>
  PLACES[localStorage.getItem(PLACE_KEY) ?? ''];

/** The strip above the app: what kind of data this is, and where to pretend to be. */
export function showRibbon(onMove: () => void): void {
  const places = document.createElement('select');
  places.ariaLabel = 'Position';
  for (const name of Object.keys(PLACES)) {
    places.add(new Option(name, name, false, name === localStorage.getItem(PLACE_KEY)));
  }
  places.onchange = () => {
    localStorage.setItem(PLACE_KEY, places.value);
    onMove();
  };
  const data = process.env.EXPO_PUBLIC_REAL_DATA ? 'your own sources' : 'made-up data';
  document.querySelector('#ribbon')?.append(`Dev: ${data}`, places);
}
