import type { Command } from 'commander';

import { runCommand } from '../runCommand';

import type { RefreshOptions } from './refresh/refreshShops';
import { reportLines } from './report/reportLines';

const PROGRESS_INTERVAL_MS = 500;

/** A quick run stays silent. */
function createProgressPrinter(): (step: string) => void {
  let printedAt = performance.now();
  return (step) => {
    if (performance.now() - printedAt < PROGRESS_INTERVAL_MS) return;
    printedAt = performance.now();
    console.error(`${step}…`);
  };
}

export function addRetailerCommands(ingest: Command): void {
  ingest
    .command('retailers')
    .description('Refresh the retailers from RETAILERS_SOURCE')
    .option('--dry-run', 'show the changes and write nothing')
    .option('--allow-removals', 'accept a list that is empty or lacks over a tenth of the shops')
    .action((options: RefreshOptions) =>
      runCommand(async (context) => {
        // The readers of spreadsheets and pages would slow the start of every other command.
        const { runRetailerJob } = await import('./runRetailerJob');
        const onProgress = createProgressPrinter();
        const report = await runRetailerJob(context, { ...options, onProgress });
        console.log(reportLines(report, options.dryRun).join('\n'));
        if (!report.ok) process.exitCode = 1;
      }),
    );
}
