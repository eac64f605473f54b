import { z } from 'zod';

import type { Database } from '../database/connect';
import { describeError } from '../describeError';
import { Refusal } from '../Refusal';

import { drawName } from './drawNumber';
import { publishDraws } from './publishing/publishDraws';
import type { Tally } from './publishing/tally';
import { validateDraw, type ValidDraw } from './validation/validateDraw';
import { keysDisagree } from './validation/validateKey';

/** Several times all the draws that the five games have ever had. */
const MAX_DRAWS = 50_000;

export interface ImportReport extends Tally {
  /** A line for each draw that was left out, with the reason. */
  refused: string[];
}

const shortWord = z.string().regex(/^[\w/ -]{1,20}$/);
const namedSchema = z.object({ game: shortWord, drawNumber: shortWord });

function describeEntry(entry: unknown, index: number): string {
  const { data } = namedSchema.safeParse(entry);
  return `Entry ${index + 1}${data ? ` (${drawName(data)})` : ''}`;
}

/** A file cannot correct itself: nothing says which of two keys is right. */
function contradictedDraws(valid: ValidDraw[]): Set<string> {
  const seen = new Map<string, ValidDraw>();
  const contradicted = new Set<string>();
  for (const draw of valid) {
    const name = drawName(draw);
    const earlier = seen.get(name);
    if (earlier && keysDisagree(earlier, draw)) contradicted.add(name);
    seen.set(name, draw);
  }
  return contradicted;
}

/** Publishes the valid draws of a JSON array in one transaction, and reports the others. */
export async function importDraws(
  db: Database,
  json: unknown,
  now = new Date(),
): Promise<ImportReport> {
  if (!Array.isArray(json)) throw new Refusal('Expected a JSON array of draws, in [ and ].');
  if (json.length > MAX_DRAWS) {
    throw new Refusal(`An import takes at most ${MAX_DRAWS} draws; this one has ${json.length}.`);
  }

  const valid: ValidDraw[] = [];
  const refused: string[] = [];
  json.forEach((entry: unknown, index) => {
    try {
      valid.push(validateDraw(entry, now));
    } catch (error) {
      refused.push(`${describeEntry(entry, index)}: ${describeError(error)}`);
    }
  });

  const contradicted = contradictedDraws(valid);
  for (const name of contradicted) refused.push(`${name}: it is listed with different keys`);
  const agreed = valid.filter((draw) => !contradicted.has(drawName(draw)));
  return { ...(await publishDraws(db, agreed, now)), refused };
}
