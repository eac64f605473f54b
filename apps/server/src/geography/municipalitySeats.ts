import { z } from 'zod';

import { readDataTable } from './readDataTable';

const seatSchema = z
  .object({
    code: z.string(),
    name: z.string(),
    district_code: z.string(),
    district_name: z.string(),
    lat: z.coerce.number(),
    lng: z.coerce.number(),
    population: z.coerce.number(),
  })
  .transform(({ district_code: districtCode, district_name: districtName, ...seat }) => ({
    ...seat,
    districtCode,
    districtName,
  }));

/** A municipality, positioned at its seat town. */
export type MunicipalitySeat = z.infer<typeof seatSchema>;

export const MUNICIPALITY_SEATS = readDataTable('municipalities.tsv', seatSchema);

const SEATS_BY_CODE = new Map(MUNICIPALITY_SEATS.map((seat) => [seat.code, seat]));

export const municipalityByCode = (code: string): MunicipalitySeat | undefined =>
  SEATS_BY_CODE.get(code);
