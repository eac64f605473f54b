import { z } from 'zod';

/** A change to any stored shape raises this and migrates the older one in `decodeStored`. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

export const encodeStored = (value: unknown): string =>
  JSON.stringify({ version: FORMAT_VERSION, value });

/** Throws unless `text` is whole and of a known version. */
export const decodeStored = <Value>(text: string, schema: z.ZodType<Value>): Value =>
  schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
