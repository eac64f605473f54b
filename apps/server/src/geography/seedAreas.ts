import type { Transaction } from '../database/connect';

import { MUNICIPALITY_SEATS } from './municipalitySeats';
import { districts, municipalities } from './tables';

export async function seedAreas(tx: Transaction): Promise<void> {
  const districtRows = MUNICIPALITY_SEATS.map((seat) => ({
    code: seat.districtCode,
    name: seat.districtName,
  }));
  await tx.insert(districts).values(districtRows).onConflictDoNothing();
  await tx.insert(municipalities).values(MUNICIPALITY_SEATS).onConflictDoNothing();
}
