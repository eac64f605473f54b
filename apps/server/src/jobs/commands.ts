import closeWithGrace from 'close-with-grace';
import type { Command } from 'commander';

import { endStalledConnections } from '../database/endStalledConnections';
import { describeError } from '../describeError';
import { runCommand, type CommandContext } from '../runCommand';

/** Longer than the worker waits for a job under way. */
const EXIT_WAIT_MS = 15_000;
/** Far longer than any job, which holds a connection for its lock. */
const STALL_MS = 30 * 60_000;

function work(): Promise<void> {
  const worked = runCommand(async (context) => {
    const { startWorker } = await import('./startWorker');
    endStalledConnections(context.db, STALL_MS);
    const worker = await startWorker(context);
    const crash = await new Promise<Error | undefined>((stop) => {
      // The worker reports unhandled rejections itself, and carries on.
      closeWithGrace({ delay: EXIT_WAIT_MS, skip: ['unhandledRejection'] }, async ({ err }) => {
        stop(err);
        await worked;
      });
      console.log('The worker is running.');
    });
    if (crash) console.error(describeError(crash));
    await worker.stop();
  });
  return worked;
}

async function showStatus(context: CommandContext): Promise<void> {
  const { readStatus } = await import('./readStatus');
  const findings = await readStatus(context, new Date());
  for (const { subject, text } of findings) console.log(`${subject.padEnd(20)}${text}`);

  const troubled = findings.filter(({ ok }) => !ok).map(({ subject }) => subject);
  console.log(troubled.length > 0 ? `\nNeeds attention: ${troubled.join(', ')}` : '\nAll is well.');
  if (troubled.length > 0) process.exitCode = 1;
}

export function addJobCommands(program: Command): void {
  program.command('work').description('Run the scheduled jobs until stopped').action(work);
  program
    .command('status')
    .description("Show each job's last outcome, each game's newest draw and what is overdue")
    .action(() => runCommand(showStatus));
}
