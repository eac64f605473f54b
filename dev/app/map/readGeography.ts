import { MUNICIPALITY_SEATS } from '@sorte-perto/server/geography/municipalitySeats';
import type { Feature } from 'geojson';

import { countryOutline } from '../../countryOutline';

export interface Geography {
  portugal: Feature;
  spain: Feature;
  /** Largest first. */
  towns: { name: string; lat: number; lng: number }[];
}

/** Runs at build time, so that the browser gets two countries instead of the world. */
export function readGeography(): Geography {
  return {
    portugal: countryOutline('portugal'),
    spain: countryOutline('spain'),
    towns: MUNICIPALITY_SEATS.toSorted((a, b) => b.population - a.population).map(
      ({ name, lat, lng }) => ({ name, lat, lng }),
    ),
  };
}
