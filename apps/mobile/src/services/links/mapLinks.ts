import type { Point } from '@sorte-perto/domain/distance';
import type { Retailer } from '@sorte-perto/domain/retailer';

import type { LinkOpener, MapsPlatform } from './LinkOpener';

type DirectionLinks = Record<MapsPlatform | 'web', string>;

const coordinates = ({ lat, lng }: Point): string => `${lat},${lng}`;

/** Round brackets would end a `geo:` label, and `encodeURIComponent` leaves them. */
const encodeWords = (text: string): string =>
  encodeURIComponent(text.replace(/[()\s]+/g, ' ').trim());

const linksTo = (destination: string, geoLabel = ''): DirectionLinks => ({
  android: `geo:0,0?q=${destination}${geoLabel}`,
  ios: `https://maps.apple.com/?daddr=${destination}`,
  web: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
});

export const postalAddress = ({ address, postcode, locality }: Retailer): string =>
  [address, `${postcode} ${locality}`].filter(Boolean).join(', ');

export const linksToPin = (retailer: Retailer): DirectionLinks =>
  linksTo(coordinates(retailer), `(${encodeWords(retailer.name)})`);

export const linksToAddress = (retailer: Retailer): DirectionLinks =>
  linksTo(encodeWords(`${postalAddress(retailer)}, Portugal`));

export const sharedMapLink = (point: Point): string =>
  `https://www.google.com/maps/search/?api=1&query=${coordinates(point)}`;

/** The maps app if it will open, or else the browser. */
export async function openDirections(opener: LinkOpener, links: DirectionLinks): Promise<unknown> {
  const url = links[opener.platform];
  const inBrowser = (): Promise<unknown> => opener.openInBrowser(links.web);
  const hasMapsApp = await opener.canOpen(url).catch(() => false);
  return hasMapsApp ? opener.open(url).catch(inBrowser) : inBrowser();
}
