import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'papaparse';
import type { z } from 'zod';

import { SERVER_ROOT } from '../serverRoot';

/** Reads one of the tables shipped in `data/`. */
export function readDataTable<Row>(fileName: string, rowSchema: z.ZodType<Row>): Row[] {
  const table = readFileSync(join(SERVER_ROOT, 'data', fileName), 'utf8');
  return rowSchema
    .array()
    .parse(parse(table, { delimiter: '\t', header: true, skipEmptyLines: true }).data);
}
