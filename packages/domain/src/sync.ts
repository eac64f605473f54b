import { z } from 'zod';

import { districtSchema, municipalitySchema, retailerSchema } from './retailer';

/** Names the database's lineage. A phone that sees another one downloads afresh. */
export const DATASET_HEADER = 'x-dataset-id';
/** How many records changed after `since`, over all pages. */
export const TOTAL_COUNT_HEADER = 'x-total-count';

export const retailerPageSchema = z.object({
  retailers: z.array(retailerSchema),
  districts: z.array(districtSchema),
  municipalities: z.array(municipalitySchema),
});
export type RetailerPage = z.infer<typeof retailerPageSchema>;

export const syncStateSchema = z.object({
  lastRetailerSync: z.iso.datetime().nullable(),
  lastDrawSync: z.iso.datetime().nullable(),
  status: z.enum(['idle', 'syncing', 'failed']),
  lastError: z.string().nullable(),
});
export type SyncState = z.infer<typeof syncStateSchema>;
