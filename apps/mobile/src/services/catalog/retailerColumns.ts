import type { Retailer } from '@sorte-perto/domain/retailer';
import { z } from 'zod';

import { range } from '@/utils/lists';

import { buildSpatialIndex } from './spatialIndex';

/** A retailer's position in every column. */
export type Row = number;

type Place = [locality: string, municipalityCode: string, districtCode: string];
type Traits = Pick<Retailer, 'precision' | 'games' | 'updatedAt'>;

/** Values were validated when they arrived; checking each again would delay every launch. */
const column = <Value>(): z.ZodType<Value[]> => z.custom<Value[]>(Array.isArray);

/** Active retailers by column: a third of the size of rows, and far quicker to parse and scan. */
export const retailerColumnsSchema = z
  .object({
    id: column<string>(),
    name: column<string>(),
    address: column<string>(),
    postcode: column<string>(),
    phone: column<string | null>(),
    lat: column<number>(),
    lng: column<number>(),
    /** The rows as the spatial index wants them. */
    spatialOrder: column<Row>(),
    /** Positions in `shared`, which holds once what many retailers have in common. */
    place: column<number>(),
    traits: column<number>(),
    shared: z.object({ places: column<Place>(), traits: column<Traits>() }),
  })
  .refine(({ shared: _shared, ...columns }) =>
    Object.values(columns).every(({ length }) => length === columns.id.length),
  );
export type RetailerColumns = z.infer<typeof retailerColumnsSchema>;

function deduplicate<Value>(values: Value[]): { distinct: Value[]; positions: number[] } {
  const distinct: Value[] = [];
  const seen = new Map<string, number>();
  const positions = values.map((value) => {
    const text = JSON.stringify(value);
    const position = seen.get(text) ?? distinct.push(value) - 1;
    seen.set(text, position);
    return position;
  });
  return { distinct, positions };
}

export function toColumns(retailers: Retailer[]): RetailerColumns {
  const pluck = <Field extends keyof Retailer>(field: Field): Retailer[Field][] =>
    retailers.map((retailer) => retailer[field]);
  const places = deduplicate(
    retailers.map((shop): Place => [shop.locality, shop.municipalityCode, shop.districtCode]),
  );
  const traits = deduplicate(
    retailers.map(({ precision, games, updatedAt }) => ({ precision, games, updatedAt })),
  );
  const [lat, lng] = [pluck('lat'), pluck('lng')];
  return {
    id: pluck('id'),
    name: pluck('name'),
    address: pluck('address'),
    postcode: pluck('postcode'),
    phone: pluck('phone'),
    lat,
    lng,
    spatialOrder: [...buildSpatialIndex(lat, lng, range(lat.length)).ids],
    place: places.positions,
    traits: traits.positions,
    shared: { places: places.distinct, traits: traits.distinct },
  };
}

export function retailerAt(columns: RetailerColumns, row: Row): Retailer {
  const [locality, municipalityCode, districtCode] = columns.shared.places[columns.place[row]!]!;
  return {
    id: columns.id[row]!,
    name: columns.name[row]!,
    address: columns.address[row]!,
    postcode: columns.postcode[row]!,
    locality,
    municipalityCode,
    districtCode,
    lat: columns.lat[row]!,
    lng: columns.lng[row]!,
    phone: columns.phone[row] ?? null,
    active: true,
    ...columns.shared.traits[columns.traits[row]!]!,
  };
}

export const allRetailers = (columns: RetailerColumns): Retailer[] =>
  columns.id.map((_, row) => retailerAt(columns, row));
