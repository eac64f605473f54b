import { recordRun } from '../jobs/recordRun';
import type { CommandContext } from '../runCommand';

import { prepareList } from './prepareList';
import { refreshShops, type RefreshOptions } from './refresh/refreshShops';
import { buildReport, type RetailerReport } from './report/RetailerReport';

/** Makes the stored shops match RETAILERS_SOURCE. A source that cannot be read is a `Refusal`. */
export function runRetailerJob(
  { db, settings }: CommandContext,
  options: RefreshOptions = {},
): Promise<RetailerReport> {
  const run = async (): Promise<RetailerReport> => {
    const list = await prepareList(settings, options.onProgress);
    return buildReport(list, await refreshShops(db, list, options));
  };
  return options.dryRun ? run() : recordRun(db, 'retailers', run);
}
