import type { Point } from '@sorte-perto/domain/distance';
import isInside from 'point-in-polygon';

import { countryOutline } from '../countryOutline';

const outlines = countryOutline('portugal').geometry.coordinates.flat();

/** Whether the point is in Portugal as the dev map draws it. */
export const isOnLand = ({ lat, lng }: Point): boolean =>
  outlines.some((outline) => isInside([lng, lat], outline));
