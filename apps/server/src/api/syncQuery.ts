import { z } from 'zod';

import type { ChangeQuery, Position } from '../database/readChanges';

const POSITION_SEPARATOR = '_';

/** PostgreSQL cannot read other years as JavaScript writes them. */
const storableDate = z
  .date()
  .min(new Date('0001-01-01T00:00:00.000Z'), 'is before the year 1')
  .max(new Date('9999-12-31T23:59:59.999Z'), 'is after the year 9999');

const instantSchema = z.iso
  .datetime({ offset: true, error: 'must be a time such as 2026-10-16T21:40:00.000Z' })
  .transform((text) => new Date(text))
  .pipe(storableDate);

const positionSchema = z
  .string()
  .transform((text) => {
    const [updatedAt = '', ...idParts] = text.split(POSITION_SEPARATOR);
    return { updatedAt, id: idParts.join(POSITION_SEPARATOR) };
  })
  .pipe(z.object({ updatedAt: instantSchema, id: z.string().regex(/^[^\0]+$/, 'is not an id') }));

export const syncQuerySchema = z.object({
  since: instantSchema.optional().describe('Only records whose updatedAt is later'),
  limit: z.coerce
    .number('must be a number')
    .int('must be a whole number')
    .min(1, 'must be 1 or more')
    .optional()
    .describe('Records a page; without it there is one page'),
  after: positionSchema.optional().describe('Where a page starts; take it from the Link header'),
});

export function nextPageLink(path: string, { since, limit }: ChangeQuery, last: Position): string {
  const query = new URLSearchParams({
    ...(since && { since: since.toISOString() }),
    limit: String(limit),
    after: last.updatedAt.toISOString() + POSITION_SEPARATOR + last.id,
  });
  return `<${path}?${query}>; rel="next"`;
}
