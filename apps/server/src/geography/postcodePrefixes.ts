import { foldedWords } from '@sorte-perto/domain/fold';
import type { TerritoryId } from '@sorte-perto/domain/territory';
import { z } from 'zod';

import { municipalityByCode, type MunicipalitySeat } from './municipalitySeats';
import { readDataTable } from './readDataTable';

const PREFIXES = readDataTable(
  'postcode-prefixes.tsv',
  z.object({ prefix: z.string(), postal_locality: z.string(), municipality_code: z.string() }),
);

const CODES = new Map(
  PREFIXES.map((row) => [
    row.prefix + foldedWords(row.postal_locality).join(''),
    row.municipality_code,
  ]),
);

/** Some prefixes cross a border, and then the postal locality decides. */
export function municipalityOfPostcode(
  postcode: string,
  locality: string,
): MunicipalitySeat | undefined {
  const prefix = postcode.slice(0, 4);
  // Post boxes have prefixes of their own, just above their town's: 6234 is in 6230.
  const town = String(Math.floor(Number(prefix) / 5) * 5);
  const code =
    CODES.get(prefix + foldedWords(locality).join('')) ?? CODES.get(prefix) ?? CODES.get(town);
  return municipalityByCode(code ?? '');
}

/** The four-digit postcodes that belong mainly to this municipality. */
export const prefixesOfMunicipality = (code: string): string[] =>
  PREFIXES.filter((row) => row.municipality_code === code && !row.postal_locality).map(
    (row) => row.prefix,
  );

export function territoryOfPostcode(postcode: string): TerritoryId {
  if (postcode < '9000') return 'mainland';
  return postcode < '9500' ? 'madeira' : 'azores';
}
