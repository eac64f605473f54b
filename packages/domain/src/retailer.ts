import { z } from 'zod';

/** How a retailer's coordinates were found, best first. */
export const PRECISIONS = ['exact', 'postcode', 'area'] as const;
export type Precision = (typeof PRECISIONS)[number];

export const retailerSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  address: z.string(),
  postcode: z.string().regex(/^\d{4}-\d{3}$/),
  locality: z.string(),
  municipalityCode: z.string(),
  districtCode: z.string(),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  precision: z.enum(PRECISIONS),
  phone: z.string().nullable().describe('+351 and nine digits'),
  games: z.array(z.string()).describe('Empty when unknown'),
  active: z.boolean(),
  updatedAt: z.iso.datetime(),
});
export type Retailer = z.infer<typeof retailerSchema>;

export const districtSchema = z.object({
  code: z.string(),
  name: z.string(),
  retailerCount: z.int().nonnegative().describe('Active retailers only'),
});
export type District = z.infer<typeof districtSchema>;

export const municipalitySchema = districtSchema.extend({ districtCode: z.string() });
export type Municipality = z.infer<typeof municipalitySchema>;
