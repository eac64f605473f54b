import { readFile, stat } from 'node:fs/promises';

import type { Database } from '../database/connect';
import { describeError } from '../describeError';
import type { RunOutcome } from '../jobs/recordRun';
import { Refusal } from '../Refusal';

import { importDraws } from './importDraws';
import { describeTally } from './publishing/tally';

const MAX_MEGABYTES = 64;

async function readJson(path: string): Promise<unknown> {
  try {
    const { size } = await stat(path);
    if (size > MAX_MEGABYTES * 1024 * 1024) throw new Refusal(`it is over ${MAX_MEGABYTES} MB`);
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path)));
  } catch (error) {
    throw new Refusal(`Cannot read ${path} as JSON in UTF-8: ${describeError(error)}`);
  }
}

export async function importDrawsFile(db: Database, path: string): Promise<RunOutcome> {
  const { refused, ...tally } = await importDraws(db, await readJson(path));
  if (refused.length === 0) return { ok: true, summary: describeTally(tally) };
  const counts = `${describeTally(tally)}, ${refused.length} refused`;
  return { ok: false, summary: [counts, ...refused].join('\n') };
}
