export const TERRITORY_IDS = ['mainland', 'madeira', 'azores'] as const;
export type TerritoryId = (typeof TERRITORY_IDS)[number];

export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** Inhabited land only: the Selvagens would stretch Madeira over 300 km of sea. */
export const TERRITORY_BOUNDS: Readonly<Record<TerritoryId, Bounds>> = {
  mainland: { south: 36.96, north: 42.15, west: -9.52, east: -6.19 },
  madeira: { south: 32.6, north: 33.13, west: -17.27, east: -16.27 },
  azores: { south: 36.93, north: 39.73, west: -31.27, east: -25.01 },
};

/** Official codes number Madeira's islands from 31 and the Azores' from 41. */
export function territoryOfDistrict(districtCode: string): TerritoryId {
  if (districtCode.startsWith('3')) return 'madeira';
  return districtCode.startsWith('4') ? 'azores' : 'mainland';
}
